import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import ErrorText from "../../Components/ErrorText";
import Disclaimer from "../../Components/Pool/Disclaimer";
import PotCard from "../../Components/Pool/PotCard";
import TermsTable from "../../Components/Pool/TermsTable";
import ScrollBody from "../../Components/ScrollBody";
import { useLocale } from "../../Hooks/useLocale";
import { usePendingInvite } from "../../Hooks/usePendingInvite";
import { useCallable } from "../../Hooks/useTask";

/** `refusalReason` is set when the user may not request to join. */
export default function InvitePreview({ code, preview, refusalReason, declineButton }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { markInviteAnswered } = usePendingInvite();
  const [acceptedDisclaimer, setAcceptedDisclaimer] = useState(false);
  const joinRequest = useCallable("joinByCode", {
    onSuccess({ poolId }) {
      markInviteAnswered(code);
      navigation.replace("PoolDetail", { poolId });
    },
  });

  const disclaimerReason = acceptedDisclaimer ? null : t("disclaimer.required");
  const footer = (
    <>
      <ErrorText message={joinRequest.errorMessage} />
      <Button
        requiresNetwork
        label={t("join.request")}
        disabledReason={refusalReason ? t(`errors.${refusalReason}`) : disclaimerReason}
        isLoading={joinRequest.isPending}
        onPress={() => joinRequest.run({ code, acceptedDisclaimer })}
      />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <PotCard terms={preview} memberCount={preview.seats} />
      {preview.paperRoundCount > 0 && (
        <Banner
          icon="notebook-outline"
          tone="info"
          message={t("join.paperRounds", { count: preview.paperRoundCount })}
        />
      )}
      <TermsTable terms={preview} />
      <Disclaimer isAccepted={acceptedDisclaimer} onChange={setAcceptedDisclaimer} />
      {declineButton}
    </ScrollBody>
  );
}
