import { View } from "react-native";

/** Mirrors its subtree at once, where I18nManager.forceRTL would need a restart. */
export default function DirectionView({ direction, style, ...props }) {
  return <View {...props} style={[style, { direction }]} />;
}
