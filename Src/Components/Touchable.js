import { Pressable, StyleSheet } from "react-native";

import { SIZES } from "../Theme";

/** A Pressable with a role, a minimum touch target and a pressed state. */
export default function Touchable({ role = "button", style, ...props }) {
  return (
    <Pressable
      role={role}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  pressed: { opacity: 0.65 },
});
