import { CONTRIBUTION_ACTION } from "@rondara/functions/domain/constants";
import { StyleSheet } from "react-native";

import Button from "../../../Components/Button";
import ButtonPair from "../../../Components/ButtonPair";
import {
  useActionCheck,
  useEnqueueAction,
  useNextSendableContribution,
} from "../../../Hooks/useContributions";
import { useLocale } from "../../../Hooks/useLocale";
import { SPACING } from "../../../Theme";
import { useConfirmShares } from "./useConfirmShares";

const { SEND, CONFIRM, UNDO } = CONTRIBUTION_ACTION;

/** The footer sends the oldest share, so only a later one needs a button of its own. */
function SendButton({ pool, contribution, openSheet }) {
  const { t } = useLocale();
  if (useNextSendableContribution(pool)?.recipientUserId === contribution.recipientUserId)
    return null;
  return (
    <Button
      variant="navy"
      icon="send"
      label={t("send.action")}
      style={styles.buttons}
      onPress={() => openSheet("send", { contribution })}
    />
  );
}

export default function ContributionActions({ pool, contribution, openSheet }) {
  const { t } = useLocale();
  const canApply = useActionCheck(pool);
  const enqueueAction = useEnqueueAction();
  const confirmShares = useConfirmShares(pool, openSheet);

  if (canApply(CONFIRM, contribution)) {
    return (
      <ButtonPair
        style={styles.buttons}
        secondary={{
          label: t("receive.dispute"),
          onPress: () => openSheet("dispute", { contribution }),
        }}
        primary={{ label: t("receive.confirm"), onPress: () => confirmShares([contribution]) }}
      />
    );
  }
  if (canApply(UNDO, contribution)) {
    return (
      <Button
        variant="link"
        icon="undo"
        label={t("common.undo")}
        style={styles.undo}
        onPress={() => enqueueAction({ action: UNDO, contributions: [contribution] })}
      />
    );
  }
  return (
    canApply(SEND, contribution) && (
      <SendButton pool={pool} contribution={contribution} openSheet={openSheet} />
    )
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  // At the start, away from where "Confirm received" was, so a double tap does not undo.
  undo: { alignSelf: "flex-start", marginTop: -SPACING.md, marginStart: 2 * SPACING.xxl },
});
