import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useLocale } from "../Hooks/useLocale";
import { COLORS, SPACING } from "../Theme";
import Button from "./Button";
import ErrorText from "./ErrorText";

/** The end of a paged list: a spinner while `task` loads a page, and Retry after it fails. */
export default function NextPageStatus({ task, onRetry }) {
  const { t } = useLocale();
  if (!task.isPending && !task.error) return null;
  return (
    <View style={styles.container}>
      {task.isPending && <ActivityIndicator aria-label={t("common.loading")} color={COLORS.navy} />}
      <ErrorText message={task.errorMessage} />
      {task.error && (
        <Button requiresNetwork variant="outline" label={t("common.tryAgain")} onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingVertical: SPACING.lg },
});
