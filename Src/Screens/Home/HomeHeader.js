import { useNavigation } from "@react-navigation/native";
import { calculatePot } from "@rondara/functions/domain/money";
import { StyleSheet, View } from "react-native";

import AppText from "../../Components/AppText";
import Caption from "../../Components/Caption";
import FittedText from "../../Components/FittedText";
import Header from "../../Components/Header";
import IconButton from "../../Components/IconButton";
import OwnAvatar from "../../Components/OwnAvatar";
import { useNextPayment, useNextPot } from "../../Hooks/useHome";
import { useLocale } from "../../Hooks/useLocale";
import { useNow, useProfile } from "../../Hooks/useSession";
import { COLORS, RADIUS, SPACING } from "../../Theme";

function getDayPeriod(now) {
  const hour = new Date(now).getHours();
  if (hour >= 5 && hour < 12) return "morning";
  return hour >= 12 && hour < 18 ? "afternoon" : "evening";
}

function KeyFigure({ label, value, detail, color }) {
  return (
    <View accessible style={styles.figure}>
      <Caption isCompact color={COLORS.textOnNavy}>
        {label}
      </Caption>
      <FittedText variant="title" fittingLength={9} color={color}>
        {value ?? "–"}
      </FittedText>
      <Caption isCompact color={COLORS.textOnNavy}>
        {detail}
      </Caption>
    </View>
  );
}

function KeyFigures() {
  const { t, formatCountdown, formatDate, formatMoney } = useLocale();
  const now = useNow();
  const payment = useNextPayment();
  const pot = useNextPot();
  if (!payment && !pot) return null;

  return (
    <View style={styles.figures}>
      <KeyFigure
        label={t("home.nextPayment")}
        color={COLORS.gold}
        value={payment && formatMoney(payment.pool.amount, payment.pool.currency)}
        detail={payment ? formatCountdown(payment.round, now) : t("home.noPayment")}
      />
      <View style={styles.divider} />
      <KeyFigure
        label={t("home.nextPot")}
        color={COLORS.white}
        value={
          pot &&
          formatMoney(calculatePot(pot.pool.amount, pot.pool.memberIds.length), pot.pool.currency)
        }
        detail={pot ? t("home.potDate", { date: formatDate(pot.round.dueDate) }) : t("home.noPot")}
      />
    </View>
  );
}

export default function HomeHeader() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { displayName } = useProfile();
  const dayPeriod = getDayPeriod(useNow());

  return (
    <Header>
      <View style={styles.row}>
        <OwnAvatar size={46} />
        <View style={styles.greeting}>
          <Caption isCompact color={COLORS.textOnNavy} numberOfLines={1}>
            {t(`home.greeting.${dayPeriod}`)}
          </Caption>
          <AppText isCompact role="heading" variant="title" color={COLORS.white} numberOfLines={1}>
            {displayName.split(" ")[0]}
          </AppText>
        </View>
        <IconButton
          icon="ticket-confirmation-outline"
          label={t("home.join")}
          onPress={() => navigation.navigate("JoinPool")}
        />
        <IconButton
          icon="plus"
          variant="gold"
          label={t("home.create")}
          onPress={() => navigation.navigate("CreatePool")}
        />
      </View>
      <KeyFigures />
    </Header>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  greeting: { flex: 1 },
  figures: {
    flexDirection: "row",
    gap: SPACING.md,
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.surfaceOnNavy,
  },
  figure: { flex: 1 },
  divider: { width: 1, marginVertical: SPACING.xs, backgroundColor: COLORS.lineOnNavy },
});
