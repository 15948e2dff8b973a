import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLocale } from "../Hooks/useLocale";
import { COLORS, RADIUS, SHADOWS, SIZES, SPACING } from "../Theme";
import AppText from "./AppText";
import Caption from "./Caption";
import Gradient from "./Gradient";
import IconButton from "./IconButton";

const APPEARANCES = {
  navy: {
    Surface: Gradient,
    statusBar: "light",
    button: "glass",
    titleColor: COLORS.white,
    subtitleColor: COLORS.textOnNavy,
  },
  light: {
    Surface: View,
    statusBar: "dark",
    button: "navy",
    titleColor: COLORS.text,
    subtitleColor: COLORS.textSecondary,
  },
};

/** With a `title`, shows a bar with a back button and an `action` slot. `children` go below it. */
export default function Header({ variant = "navy", title, subtitle, action, onBack, children }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  const { Surface, statusBar, button, titleColor, subtitleColor } = APPEARANCES[variant];

  return (
    <Surface style={[styles.header, styles[variant], { paddingTop }]}>
      {isFocused && <StatusBar style={statusBar} />}
      {title && (
        <View style={styles.bar}>
          <IconButton
            icon="arrow-left"
            variant={button}
            label={t("common.back")}
            onPress={onBack ?? (() => navigation.goBack())}
          />
          <View style={styles.titles}>
            <AppText
              isCentered
              isCompact
              role="heading"
              variant="heading"
              color={titleColor}
              numberOfLines={2}
            >
              {title}
            </AppText>
            {subtitle && (
              <Caption isCentered isCompact color={subtitleColor} numberOfLines={2}>
                {subtitle}
              </Caption>
            )}
          </View>
          <View style={styles.action}>{action}</View>
        </View>
      )}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
  navy: {
    borderBottomStartRadius: RADIUS.header,
    borderBottomEndRadius: RADIUS.header,
    boxShadow: SHADOWS.raised,
  },
  light: { borderBottomWidth: 1, borderBottomColor: COLORS.border, backgroundColor: COLORS.white },
  bar: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  titles: { flex: 1 },
  action: { minWidth: SIZES.touchTarget },
});
