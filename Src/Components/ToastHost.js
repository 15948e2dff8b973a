import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { COLORS, RADIUS, SHADOWS, SPACING } from "../Theme";
import AppText from "./AppText";
import IconTile from "./IconTile";

function ToastCard({ icon, tone, toast }) {
  return (
    <View aria-hidden={!toast.isVisible} style={styles.card}>
      <IconTile isRound icon={icon} tone={tone} size={32} />
      <AppText variant="label" style={styles.message}>
        {toast.text1}
      </AppText>
    </View>
  );
}

const TOAST_RENDERERS = {
  success: (toast) => <ToastCard icon="check-bold" tone="success" toast={toast} />,
  info: (toast) => <ToastCard icon="information-variant" tone="info" toast={toast} />,
  error: (toast) => <ToastCard icon="alert" tone="danger" toast={toast} />,
};

export default function ToastHost() {
  return <Toast config={TOAST_RENDERERS} topOffset={useSafeAreaInsets().top + SPACING.sm} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: SPACING.md,
    marginHorizontal: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.white,
    boxShadow: SHADOWS.raised,
  },
  message: { flex: 1 },
});
