import { CONTRIBUTION_STATUS } from "@rondara/functions/domain/constants";
import { findRecipientRound } from "@rondara/functions/domain/rounds";

import Button from "../../../Components/Button";
import Footer from "../../../Components/Footer";
import {
  useNextSendableContribution,
  useRoundContributions,
} from "../../../Hooks/useContributions";
import { useLocale } from "../../../Hooks/useLocale";
import { useUserId } from "../../../Hooks/useSession";
import { useConfirmShares } from "./useConfirmShares";

export default function RoundsFooter({ pool, expandedRounds, openSheet }) {
  const { t, formatMoney, joinPhrases } = useLocale();
  const ownRound = findRecipientRound(pool.rounds, useUserId());
  const contribution = useNextSendableContribution(pool);
  const confirmShares = useConfirmShares(pool, openSheet);
  const sentShares = useRoundContributions(pool, ownRound).filter(
    ({ status }) => status === CONTRIBUTION_STATUS.SENT,
  );
  // Offered only while the shares are listed, so that nothing is confirmed unseen.
  const canConfirmAll = sentShares.length > 1 && expandedRounds.includes(ownRound);

  if (!contribution && !canConfirmAll) return null;
  const isResend = contribution?.status === CONTRIBUTION_STATUS.DISPUTED;
  return (
    <Footer>
      {canConfirmAll && (
        <Button
          icon="check-all"
          label={joinPhrases(
            t("receive.confirmAll", { total: sentShares.length }),
            formatMoney(sentShares.length * pool.amount, pool.currency),
          )}
          onPress={() => confirmShares(sentShares)}
        />
      )}
      {contribution && (
        <Button
          variant={canConfirmAll ? "outline" : "gold"}
          icon="send"
          label={joinPhrases(
            t(isResend ? "send.again" : "send.action"),
            formatMoney(pool.amount, pool.currency),
          )}
          onPress={() => openSheet("send", { contribution })}
        />
      )}
    </Footer>
  );
}
