import { COLORS } from "../../Theme";
import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../Touchable";
import { fieldStyles } from "./Field";

/** A field-shaped button that shows the chosen `text` and opens a picker. */
export default function ValueBox({ label, icon, text, placeholder, isOpen, isInvalid, ...props }) {
  return (
    <Touchable
      aria-label={`${label}, ${text ?? placeholder}`}
      aria-expanded={isOpen}
      style={[fieldStyles.box, isOpen && fieldStyles.focused, isInvalid && fieldStyles.invalid]}
      {...props}
    >
      <Icon name={icon} size={20} color={COLORS.textSecondary} />
      <AppText color={text ? COLORS.text : COLORS.textSecondary} style={fieldStyles.boxText}>
        {text ?? placeholder}
      </AppText>
      <Icon name={isOpen ? "chevron-up" : "chevron-down"} color={COLORS.textSecondary} />
    </Touchable>
  );
}
