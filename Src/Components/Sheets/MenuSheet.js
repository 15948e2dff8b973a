import { StyleSheet, View } from "react-native";

import { useLocale } from "../../Hooks/useLocale";
import { useIsOnline } from "../../Hooks/useSession";
import { COLORS, SPACING } from "../../Theme";
import ListRow from "../ListRow";
import Sheet from "./Sheet";

function MenuRow({ isDestructive, requiresNetwork, subtitle, ...rowProps }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  if (requiresNetwork && !isOnline) {
    return (
      <ListRow
        {...rowProps}
        disabled
        tone="neutral"
        subtitle={t("offline.actionDisabled")}
        style={styles.row}
      />
    );
  }
  const colorProps = isDestructive && { tone: "danger", titleColor: COLORS.danger };
  return <ListRow {...rowProps} {...colorProps} subtitle={subtitle} style={styles.row} />;
}

/** @param items ListRow props with `isDestructive` and `requiresNetwork`. Falsy items are skipped. */
export default function MenuSheet({ items, children, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {items.filter(Boolean).map((item) => (
          <MenuRow key={item.title} {...item} />
        ))}
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
});
