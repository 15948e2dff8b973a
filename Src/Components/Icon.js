import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StyleSheet } from "react-native";

import { useLocale } from "../Hooks/useLocale";
import { COLORS } from "../Theme";

const DIRECTIONAL_ICONS = [
  "arrow-left",
  "arrow-right",
  "chevron-left",
  "chevron-right",
  "exit-to-app",
  "logout",
  "open-in-new",
  "send",
  "undo",
];

export default function Icon({ name, size = 22, color = COLORS.navy }) {
  const isMirrored = useLocale().direction === "rtl" && DIRECTIONAL_ICONS.includes(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
