import { REPORT_DECISION, REPORT_STATUS } from "@rondara/functions/domain/constants";
import { StyleSheet, View } from "react-native";

import Avatar from "../../Components/Avatar";
import Button from "../../Components/Button";
import ButtonPair from "../../Components/ButtonPair";
import Caption from "../../Components/Caption";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import Pill from "../../Components/Pill";
import UserText from "../../Components/UserText";
import { useLocale } from "../../Hooks/useLocale";
import { useRequestId } from "../../Hooks/useRequestId";
import { useCallable } from "../../Hooks/useTask";
import { useToast } from "../../Hooks/useToast";
import { COLORS, RADIUS, SPACING } from "../../Theme";

const { DISMISS, REMOVE_MESSAGE, SUSPEND_SENDER, RESTORE_SENDER } = REPORT_DECISION;

function DecisionButtons({ report, onDecided }) {
  const { t } = useLocale();
  const { showError } = useToast();
  const [requestId, renewRequestId] = useRequestId();
  const task = useCallable("decideReport", {
    onError: showError,
    onSuccess(result) {
      renewRequestId();
      onDecided(result.report);
    },
  });
  const buildButton = (decision) => ({
    label: t(`moderation.actions.${decision}`),
    requiresNetwork: true,
    isLoading: task.isPending && task.input.decision === decision,
    onPress: () =>
      task.run({ reportId: report.id, decisionId: `${requestId}-${decision}`, decision }),
  });
  const canDismiss = report.status === REPORT_STATUS.OPEN;
  const canRemove = !report.message.isRemoved;

  return (
    <>
      {canRemove && (
        <ButtonPair
          secondary={canDismiss && buildButton(DISMISS)}
          primary={buildButton(REMOVE_MESSAGE)}
        />
      )}
      {!canRemove && canDismiss && <Button variant="outline" {...buildButton(DISMISS)} />}
      {report.sender.displayName && (
        <Button
          variant="link"
          {...buildButton(report.sender.isChatSuspended ? RESTORE_SENDER : SUSPEND_SENDER)}
        />
      )}
    </>
  );
}

export default function ReportCard({ report, onDecided }) {
  const { t, formatTimestamp, joinPhrases } = useLocale();
  const { reason, message, sender, decisions } = report;
  const formerMember = t("common.formerMember");

  return (
    <Card isPadded>
      <ListRow
        leading={<Avatar userId={sender.id} displayName={sender.displayName} />}
        title={sender.displayName ?? formerMember}
        subtitle={formatTimestamp(message.sentAt)}
        badge={<Pill icon="flag" tone="danger" label={t(`report.reasons.${reason}`)} />}
        style={styles.sender}
      />
      <View style={styles.message}>
        <UserText>{message.text || t("moderation.erased")}</UserText>
      </View>
      {decisions.map(({ id, decision, moderatorName, at }) => (
        <Caption key={id}>
          {joinPhrases(
            t(`moderation.decisions.${decision}`, { name: moderatorName ?? formerMember }),
            formatTimestamp(at),
          )}
        </Caption>
      ))}
      <DecisionButtons key={report.id} report={report} onDecided={onDecided} />
    </Card>
  );
}

const styles = StyleSheet.create({
  sender: { paddingHorizontal: 0, paddingVertical: 0 },
  message: { padding: SPACING.md, borderRadius: RADIUS.button, backgroundColor: COLORS.tint },
});
