import { APP_NAME } from "@rondara/functions/domain/appIdentity";
import { renderLogoSvg } from "@rondara/functions/domain/logo";
import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";

import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import ContributionPill from "../../Components/Payments/ContributionPill";
import ValueRow from "../../Components/ValueRow";
import { useLocale } from "../../Hooks/useLocale";
import { COLORS, RADIUS, SPACING } from "../../Theme";

const LOGO_SVG = renderLogoSvg({ size: 34, color: COLORS.navy, accentColor: COLORS.goldEdge });

export default function ReceiptCard({ pool, round, contribution }) {
  const { t, formatDate, formatMoney, formatName } = useLocale();
  const { payerUserId, recipientUserId, method, note } = contribution;
  const values = {
    payer: formatName(pool, payerUserId),
    recipient: formatName(pool, recipientUserId),
    dueDate: formatDate(round.dueDate, "long"),
    method: method && t(`methods.${method}`),
    note,
  };

  return (
    <Card isPadded>
      <View style={styles.brand}>
        <SvgXml xml={LOGO_SVG} />
        <AppText variant="heading" color={COLORS.navy} style={styles.brandName}>
          {APP_NAME}
        </AppText>
        <ContributionPill pool={pool} round={round} contribution={contribution} />
      </View>
      <View style={styles.table}>
        <AppText variant="strong" color={COLORS.white} style={styles.tableHeader}>
          {t("pool.roundOf", { round: round.index + 1, total: pool.rounds.length })}
        </AppText>
        {Object.entries(values).map(
          ([column, value]) =>
            value && (
              <ValueRow key={column} label={t(`statement.columns.${column}`)} value={value} />
            ),
        )}
      </View>
      <View style={styles.total}>
        <AppText variant="label">{t("statement.columns.amount")}</AppText>
        <AppText variant="title" color={COLORS.navy}>
          {formatMoney(pool.amount, pool.currency)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
    borderBottomWidth: 2,
    borderBottomColor: COLORS.navy,
  },
  brandName: { flexGrow: 1 },
  table: {
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADIUS.button,
    overflow: "hidden",
  },
  tableHeader: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: COLORS.navy,
  },
  total: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: COLORS.goldEdge,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.cream,
  },
});
