import { useNavigation, useRoute } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLocale } from "../Hooks/useLocale";
import { COLORS, RADIUS, SPACING } from "../Theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const DESTINATIONS = [
  { routeName: "Home", icon: "circle-multiple", labelKey: "navigation.pools" },
  { routeName: "Ideas", icon: "lightbulb-on-outline", labelKey: "navigation.ideas" },
  { routeName: "Settings", icon: "cog-outline", labelKey: "navigation.settings" },
];

export default function BottomBar() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const currentRouteName = useRoute().name;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm);

  // Home stays at the bottom of the stack, so Android's back button always returns to it.
  function openRoute(routeName) {
    if (routeName === currentRouteName) return;
    if (currentRouteName !== "Home") navigation.popToTop();
    if (routeName !== "Home") navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {DESTINATIONS.map(({ routeName, icon, labelKey }) => {
        const isSelected = routeName === currentRouteName;
        const color = isSelected ? COLORS.navy : COLORS.textSecondary;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => openRoute(routeName)}
          >
            <View style={[styles.iconPill, isSelected && styles.selected]}>
              <Icon name={icon} color={color} />
            </View>
            <AppText isCompact variant="badge" color={color}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.white,
  },
  tab: { flex: 1, alignItems: "center" },
  iconPill: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  selected: { backgroundColor: COLORS.navyPale },
});
