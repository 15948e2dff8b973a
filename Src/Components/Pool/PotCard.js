import { calculatePayout, calculatePot } from "@rondara/functions/domain/money";
import { StyleSheet } from "react-native";

import { useLocale } from "../../Hooks/useLocale";
import { COLORS, RADIUS, SPACING } from "../../Theme";
import Caption from "../Caption";
import FittedText from "../FittedText";
import Gradient from "../Gradient";

export default function PotCard({ terms: { amount, currency }, memberCount }) {
  const { t, formatMoney } = useLocale();
  return (
    <Gradient style={styles.card}>
      <Caption isCentered color={COLORS.textOnNavy}>
        {t("terms.potEachRound")}
      </Caption>
      <FittedText isCentered variant="hero" fittingLength={10} color={COLORS.gold}>
        {formatMoney(calculatePot(amount, memberCount), currency)}
      </FittedText>
      <Caption isCentered color={COLORS.textOnNavy}>
        {t("terms.potBreakdown", {
          payout: formatMoney(calculatePayout(amount, memberCount), currency),
          share: formatMoney(amount, currency),
        })}
      </Caption>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card },
});
