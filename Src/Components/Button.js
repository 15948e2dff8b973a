import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useLocale } from "../Hooks/useLocale";
import { useIsOnline } from "../Hooks/useSession";
import { COLORS, RADIUS, SIZES, SPACING } from "../Theme";
import AppText from "./AppText";
import Caption from "./Caption";
import Gradient from "./Gradient";
import Icon from "./Icon";
import Touchable from "./Touchable";

const LABEL_COLORS = {
  gold: COLORS.navyDark,
  navy: COLORS.white,
  danger: COLORS.white,
  outline: COLORS.navy,
  link: COLORS.navy,
};

/**
 * `disabledReason` disables the button and shows under it. With `requiresNetwork` the button is
 * disabled offline: a main button then shows the reason, and the others rely on the offline banner.
 */
export default function Button({
  label,
  icon,
  variant = "gold",
  isLoading = false,
  isDisabled = false,
  disabledReason,
  requiresNetwork = false,
  style,
  ...props
}) {
  const { t } = useLocale();
  const isOffline = !useIsOnline() && requiresNetwork;
  const isMain = variant === "gold" || variant === "danger";
  const reason = disabledReason || (isOffline && isMain && t("offline.actionDisabled"));
  const isUnavailable = isDisabled || isOffline || Boolean(disabledReason);
  const color = isUnavailable ? COLORS.textSecondary : LABEL_COLORS[variant];

  return (
    <View style={[styles.container, style]}>
      <Touchable
        aria-label={label}
        aria-busy={isLoading}
        disabled={isUnavailable || isLoading}
        style={[
          styles.button,
          styles[variant],
          isUnavailable && variant !== "link" && styles.disabled,
        ]}
        {...props}
      >
        {variant === "gold" && !isUnavailable && (
          <Gradient name="gold" style={StyleSheet.absoluteFill} />
        )}
        {isLoading && <ActivityIndicator color={color} />}
        {icon && !isLoading && <Icon name={icon} size={19} color={color} />}
        <AppText isCentered variant="strong" color={color} style={styles.label}>
          {label}
        </AppText>
      </Touchable>
      {reason && <Caption isCentered>{reason}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  button: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    overflow: "hidden",
  },
  label: { flexShrink: 1 },
  gold: { minHeight: SIZES.largeControl },
  danger: { minHeight: SIZES.largeControl, backgroundColor: COLORS.danger },
  navy: { backgroundColor: COLORS.navy },
  outline: { borderWidth: 1, borderColor: COLORS.navy, backgroundColor: COLORS.white },
  link: { minHeight: SIZES.touchTarget, paddingHorizontal: 0, gap: SPACING.xs },
  disabled: { borderColor: COLORS.border, backgroundColor: COLORS.track },
});
