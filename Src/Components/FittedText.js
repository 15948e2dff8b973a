import { normalizeLine } from "@rondara/functions/domain/text";
import { TEXT_VARIANTS } from "../Theme";
import AppText from "./AppText";

const MIN_FONT_SIZE = 11;

/** Lets an amount wrap between its symbol and its number. Spaces between digits stay unbreakable. */
function allowWrapAtSymbol(amountText) {
  return amountText.replace(/(\D)\u00A0/, "$1 ").replace(/\u00A0(\D)/, " $1");
}

/** Shrinks an amount that is longer than `fittingLength` characters. It is never truncated. */
export default function FittedText({ variant, fittingLength, children, ...props }) {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  // An Arabic amount also holds direction marks, which have no width.
  const visibleLength = normalizeLine(children).length;
  const scale = Math.max(MIN_FONT_SIZE / fontSize, Math.min(1, fittingLength / visibleLength));
  const style = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return (
    <AppText isCompact variant={variant} style={style} {...props}>
      {allowWrapAtSymbol(children)}
    </AppText>
  );
}
