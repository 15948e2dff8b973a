import { useNavigation } from "@react-navigation/native";
import { CONTRIBUTION_STATUS, POOL_STATUS } from "@rondara/functions/domain/constants";
import { memo } from "react";

import ListRow from "../../../Components/ListRow";
import MemberAvatar from "../../../Components/MemberAvatar";
import ContributionPill from "../../../Components/Payments/ContributionPill";
import { useContribution } from "../../../Hooks/useContributions";
import { useLocale } from "../../../Hooks/useLocale";
import { useIsOnline, useNow } from "../../../Hooks/useSession";
import ContributionActions from "./ContributionActions";

function describeContribution({ pool, round, contribution, now }, localeContext) {
  const { t, formatCountdown, formatDay, formatMoney, joinPhrases } = localeContext;
  const { status, method, sentAt, history } = contribution;
  if (sentAt === null) {
    const isAwaited = status === CONTRIBUTION_STATUS.PENDING && pool.status === POOL_STATUS.ACTIVE;
    return joinPhrases(
      formatMoney(pool.amount, pool.currency),
      isAwaited && formatCountdown(round, now),
    );
  }
  const note = status === CONTRIBUTION_STATUS.DISPUTED ? history.at(-1).note : contribution.note;
  return joinPhrases(
    method && t(`methods.${method}`),
    note ? t("common.quoted", { text: note }) : formatDay(sentAt),
  );
}

function ContributionRow({ pool, round, payerUserId, openSheet }) {
  const localeContext = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  const isOnline = useIsOnline();
  const contributionKey = { poolId: pool.id, recipientUserId: round.recipientUserId, payerUserId };
  const contribution = useContribution(contributionKey);
  const payerProps = {
    leading: <MemberAvatar pool={pool} userId={payerUserId} />,
    title: localeContext.formatNameOrYou(pool, payerUserId),
  };

  if (!contribution)
    return (
      <ListRow
        {...payerProps}
        subtitle={localeContext.t(isOnline ? "common.loading" : "offline.notCachedTitle")}
      />
    );
  return (
    <>
      <ListRow
        {...payerProps}
        subtitle={describeContribution({ pool, round, contribution, now }, localeContext)}
        badge={<ContributionPill pool={pool} round={round} contribution={contribution} />}
        onPress={() => navigation.navigate("Receipt", contributionKey)}
      />
      <ContributionActions pool={pool} contribution={contribution} openSheet={openSheet} />
    </>
  );
}

export default memo(ContributionRow);
