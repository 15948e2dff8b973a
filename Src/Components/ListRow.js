import { PixelRatio, StyleSheet, View } from "react-native";

import { COLORS, SPACING } from "../Theme";
import AppText from "./AppText";
import Caption from "./Caption";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Touchable from "./Touchable";

// The badge moves under the text when it would leave the text less than this width.
const MIN_TEXT_WIDTH = 92 * PixelRatio.getFontScale();

/** `children` go at the end. A pressable row with neither them nor a `badge` shows a chevron. */
export default function ListRow({
  leading,
  icon,
  tone,
  title,
  titleColor,
  subtitle,
  value,
  badge,
  onPress,
  style,
  children,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.row, style]} {...props}>
      {leading}
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="label" color={titleColor}>
            {title}
          </AppText>
          {subtitle ? <Caption>{subtitle}</Caption> : null}
        </View>
        {value ? <Caption>{value}</Caption> : badge}
      </View>
      {children ??
        (onPress && !badge && <Icon name="chevron-right" color={COLORS.textSecondary} />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
});
