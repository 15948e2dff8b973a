import { MEMBERSHIP_STATUS } from "@rondara/functions/domain/constants";
import { INVITE_CODE_LENGTH, normalizeInviteCode } from "@rondara/functions/domain/inviteCode";
import { findJoinRefusal } from "@rondara/functions/domain/memberships";
import { useEffect, useEffectEvent, useState } from "react";

import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import CodeInput from "../../Components/Fields/CodeInput";
import Header from "../../Components/Header";
import Screen from "../../Components/Screen";
import ScrollBody from "../../Components/ScrollBody";
import { useLocale } from "../../Hooks/useLocale";
import { usePendingInvite } from "../../Hooks/usePendingInvite";
import { useIsOnline } from "../../Hooks/useSession";
import { useCallable } from "../../Hooks/useTask";
import DeclineInviteButton from "./DeclineInviteButton";
import InvitePreview from "./InvitePreview";

const JOINED_STATUSES = [MEMBERSHIP_STATUS.REQUESTED, MEMBERSHIP_STATUS.APPROVED];

export default function JoinPoolScreen({ navigation, route }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { markInviteAnswered } = usePendingInvite();
  const [code, setCode] = useState(route.params?.code ?? "");
  const [invite, setInvite] = useState(null);
  const isComplete = code.length === INVITE_CODE_LENGTH;

  const lookup = useCallable("previewInvite", {
    onSuccess({ poolId, preview, membershipStatus }, input) {
      if (JOINED_STATUSES.includes(membershipStatus)) {
        markInviteAnswered(input.code);
        navigation.replace("PoolDetail", { poolId });
      } else {
        setInvite({ code: input.code, preview, refusalReason: findJoinRefusal(membershipStatus) });
      }
    },
  });

  const lookUpCode = useEffectEvent(() => !invite && lookup.run({ code }));
  useEffect(() => {
    if (isComplete && isOnline) lookUpCode();
  }, [code, isComplete, isOnline]);

  const declineButton = route.params && <DeclineInviteButton {...route.params} />;
  const errorMessage = lookup.input?.code === code ? lookup.errorMessage : null;
  const footer = (
    <Button
      requiresNetwork
      label={t(errorMessage ? "common.tryAgain" : "join.find")}
      isDisabled={!isComplete}
      isLoading={lookup.isPending}
      onPress={() => lookup.run({ code })}
    />
  );

  return (
    <Screen
      header={<Header variant="light" title={t(invite ? "join.previewTitle" : "home.join")} />}
    >
      {invite ? (
        <InvitePreview {...invite} declineButton={declineButton} />
      ) : (
        <ScrollBody footer={footer}>
          <EmptyState
            icon="ticket-confirmation-outline"
            title={t("join.title")}
            message={t("join.message")}
          >
            <CodeInput
              label={t("join.code")}
              length={INVITE_CODE_LENGTH}
              value={code}
              errorMessage={errorMessage}
              autoFocus={!route.params}
              autoCapitalize="characters"
              autoComplete="off"
              onChange={(text) => setCode(normalizeInviteCode(text).slice(0, INVITE_CODE_LENGTH))}
            />
            {declineButton}
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  );
}
