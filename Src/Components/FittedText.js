import { TEXT_VARIANTS } from "../Theme";
import AppText from "./AppText";

const MIN_FONT_SIZE = 11;

/** Shrinks text that is longer than `fittingLength` characters. An amount is never truncated. */
export default function FittedText({ variant, fittingLength, children, ...props }) {
  const scale = Math.min(1, fittingLength / children.length);
  const fontSize = Math.max(MIN_FONT_SIZE, Math.floor(TEXT_VARIANTS[variant].fontSize * scale));
  return (
    <AppText isCompact variant={variant} style={{ fontSize }} {...props}>
      {children}
    </AppText>
  );
}
