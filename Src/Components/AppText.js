import { Text } from "react-native";

import { useDependencies } from "../Hooks/useDependencies";
import { useLocale } from "../Hooks/useLocale";
import { COLORS, COMPACT_FONT_SCALE, TEXT_VARIANTS } from "../Theme";
import { FONT_FAMILIES } from "../Theme/fonts";

const MAX_FONT_SCALE = 2;

/** `isCompact` limits system text scaling, for text inside a fixed-size control or the header. */
export default function AppText({
  variant = "body",
  color = COLORS.text,
  isCentered,
  isCompact,
  style,
  ...props
}) {
  const { startTextAlign } = useDependencies();
  const { direction } = useLocale();
  const { fontSize, lineHeight, weight } = TEXT_VARIANTS[variant];
  const baseStyle = {
    color,
    fontSize,
    lineHeight,
    fontFamily: FONT_FAMILIES[direction][weight],
    textAlign: isCentered ? "center" : startTextAlign,
    writingDirection: direction,
  };
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
      style={[baseStyle, style]}
    />
  );
}
