import { StyleSheet } from "react-native";

import { COLORS, RADIUS, TONES } from "../Theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  ...TONES,
  glass: { color: COLORS.white, backgroundColor: COLORS.controlOnNavy },
  plain: { color: COLORS.navy },
};

export default function IconButton({
  icon,
  label,
  variant = "glass",
  isDisabled = false,
  ...props
}) {
  const { color, backgroundColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled]}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
  disabled: { opacity: 0.4 },
});
