import { StyleSheet, View } from "react-native";

import { useLocale } from "../Hooks/useLocale";
import { COLORS, RADIUS } from "../Theme";
import AppText from "./AppText";

export const NUMBER_DISC_SIZE = 30;

export default function NumberDisc({ number, isHighlighted }) {
  const { formatCount } = useLocale();
  return (
    <View style={[styles.disc, isHighlighted && styles.highlighted]}>
      <AppText variant="strong" color={COLORS.navy} allowFontScaling={false}>
        {formatCount(number)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    width: NUMBER_DISC_SIZE,
    height: NUMBER_DISC_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.navyPale,
  },
  highlighted: { backgroundColor: COLORS.gold },
});
