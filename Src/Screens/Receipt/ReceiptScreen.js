import { CONTRIBUTION_ACTION } from "@rondara/functions/domain/constants";
import { findRecipientRound } from "@rondara/functions/domain/rounds";

import Button from "../../Components/Button";
import Caption from "../../Components/Caption";
import Header from "../../Components/Header";
import LoadingState from "../../Components/LoadingState";
import Screen from "../../Components/Screen";
import ScrollBody from "../../Components/ScrollBody";
import SectionTitle from "../../Components/SectionTitle";
import {
  useActionCheck,
  useContribution,
  useContributionSync,
  useEnqueueAction,
} from "../../Hooks/useContributions";
import { useLocale } from "../../Hooks/useLocale";
import HistoryList from "./HistoryList";
import ReceiptCard from "./ReceiptCard";

const { UNDO } = CONTRIBUTION_ACTION;

export default function ReceiptScreen({ route: { params: contributionKey }, pool }) {
  const { t } = useLocale();
  const contribution = useContribution(contributionKey);
  const canApply = useActionCheck(pool);
  const enqueueAction = useEnqueueAction();
  useContributionSync(contributionKey);

  const footer = contribution && canApply(UNDO, contribution) && (
    <>
      <Button
        variant="outline"
        icon="undo"
        label={t("receipt.undo")}
        onPress={() => enqueueAction({ action: UNDO, contributions: [contribution] })}
      />
      <Caption isCentered>{t("receipt.undoHint")}</Caption>
    </>
  );

  return (
    <Screen header={<Header title={t("receipt.title")} subtitle={pool.name} />}>
      <ScrollBody footer={footer}>
        {contribution ? (
          <>
            <ReceiptCard
              pool={pool}
              round={findRecipientRound(pool.rounds, contribution.recipientUserId)}
              contribution={contribution}
            />
            <SectionTitle title={t("receipt.history")} />
            <HistoryList pool={pool} contribution={contribution} />
            <Caption isCentered>{t("statement.footer")}</Caption>
          </>
        ) : (
          <LoadingState />
        )}
      </ScrollBody>
    </Screen>
  );
}
