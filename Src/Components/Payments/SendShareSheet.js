import { CONTRIBUTION_ACTION, PAYMENT_METHOD_TYPES } from "@rondara/functions/domain/constants";
import { getContributionId } from "@rondara/functions/domain/ids";
import { findRecipientRound } from "@rondara/functions/domain/rounds";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useEnqueueAction, useLastPaymentMethod } from "../../Hooks/useContributions";
import { useLocale } from "../../Hooks/useLocale";
import { useNoteField } from "../../Hooks/useNoteField";
import { useMemberPaymentMethods } from "../../Hooks/usePool";
import { COLORS } from "../../Theme";
import AppText from "../AppText";
import Button from "../Button";
import Caption from "../Caption";
import ChipGroup from "../Fields/ChipGroup";
import TextField from "../Fields/TextField";
import MemberAvatar from "../MemberAvatar";
import Sheet from "../Sheets/Sheet";
import PaymentDetails from "./PaymentDetails";

const ALWAYS_OFFERED_TYPES = ["cash", "bank", "other"];

/** Offers the recipient's methods first, and starts on the payer's last one if that fits. */
function useMethodChoice(recipientMethods) {
  const lastType = useLastPaymentMethod();
  const [chosenType, setType] = useState(undefined);
  const acceptedTypes =
    recipientMethods.length > 0 ? recipientMethods.map(({ type }) => type) : PAYMENT_METHOD_TYPES;
  const defaultType = acceptedTypes.includes(lastType)
    ? lastType
    : (recipientMethods[0]?.type ?? null);
  const type = chosenType === undefined ? defaultType : chosenType;
  const offeredTypes = [...new Set([...acceptedTypes, ...ALWAYS_OFFERED_TYPES, type])].filter(
    Boolean,
  );
  return { type, setType, offeredTypes };
}

export default function SendShareSheet({ pool, contribution, onClose }) {
  const { t, formatMoney, formatName, formatShortName } = useLocale();
  const { recipientUserId } = contribution;
  const enqueueAction = useEnqueueAction();
  const recipientMethods = useMemberPaymentMethods(pool.id, recipientUserId);
  const { type, setType, offeredTypes } = useMethodChoice(recipientMethods);
  const noteField = useNoteField(getContributionId(contribution));
  const shownMethod = recipientMethods.find((method) => method.type === type && method.details);
  const roundNumber = findRecipientRound(pool.rounds, recipientUserId).index + 1;

  function recordShare() {
    enqueueAction({
      action: CONTRIBUTION_ACTION.SEND,
      contributions: [contribution],
      method: type,
      note: noteField.note,
    });
    noteField.clearNote();
    onClose();
  }

  return (
    <Sheet onClose={onClose}>
      <View style={styles.summary}>
        <MemberAvatar pool={pool} userId={recipientUserId} size={56} />
        <AppText isCentered role="heading" variant="display" color={COLORS.navy}>
          {formatMoney(pool.amount, pool.currency)}
        </AppText>
        <Caption isCentered>
          {t("send.toRecipient", { name: formatName(pool, recipientUserId), round: roundNumber })}
        </Caption>
      </View>
      {shownMethod && (
        <PaymentDetails
          pool={pool}
          recipientName={formatShortName(pool, recipientUserId)}
          paymentMethod={shownMethod}
        />
      )}
      <ChipGroup
        isOptional
        label={t("send.method")}
        options={offeredTypes.map((value) => ({ value, label: t(`methods.${value}`) }))}
        value={type}
        onChange={setType}
      />
      <TextField
        label={t("send.note")}
        placeholder={t("send.notePlaceholder")}
        {...noteField.fieldProps}
      />
      <Button label={t("send.action")} isDisabled={!noteField.isValid} onPress={recordShare} />
      <Caption isCentered>{t("common.neverMovesMoney")}</Caption>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center" },
});
