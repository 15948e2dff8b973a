import { DAY_MS } from "@rondara/functions/domain/durations";
import { StyleSheet, View } from "react-native";

import { useDependencies } from "../../Hooks/useDependencies";
import { useLocale } from "../../Hooks/useLocale";
import { useNow } from "../../Hooks/useSession";
import { useCopyText, useToast } from "../../Hooks/useToast";
import { COLORS, RADIUS, SPACING } from "../../Theme";
import { buildPaymentUrl } from "../../Utils/paymentLinks";
import Banner from "../Banner";
import Button from "../Button";
import Caption from "../Caption";
import UserText from "../UserText";

const RECENT_CHANGE_MS = 7 * DAY_MS;

/** One of the recipient's payment methods, with Copy and a link to the payment app. */
export default function PaymentDetails({ pool, recipientName, paymentMethod }) {
  const { links } = useDependencies();
  const { t } = useLocale();
  const { showError } = useToast();
  const copyText = useCopyText();
  const isRecent = useNow() - paymentMethod.updatedAt < RECENT_CHANGE_MS;
  const values = { name: recipientName, method: t(`methods.${paymentMethod.type}`) };
  const paymentUrl = buildPaymentUrl(paymentMethod, pool);

  return (
    <View style={styles.box}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Caption>{t("send.recipientAccepts", values)}</Caption>
          <UserText variant="label">{paymentMethod.details}</UserText>
        </View>
        <Button
          variant="link"
          icon="content-copy"
          label={t("common.copy")}
          onPress={() => copyText(paymentMethod.details)}
        />
      </View>
      {isRecent && (
        <Banner icon="shield-alert-outline" message={t("send.detailsChanged", values)} />
      )}
      {paymentUrl && (
        <Button
          variant="outline"
          icon="open-in-new"
          label={t("send.openApp", values)}
          onPress={() => links.openUrl(paymentUrl).catch(showError)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.tint,
  },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1, alignItems: "flex-start" },
});
