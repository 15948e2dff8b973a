import { StyleSheet, View } from "react-native";

import { RADIUS, TONES } from "../Theme";
import Icon from "./Icon";

export default function IconTile({ icon, tone = "pale", size = 40, isRound }) {
  const { color, backgroundColor } = TONES[tone];
  const borderRadius = isRound ? RADIUS.round : RADIUS.button;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
