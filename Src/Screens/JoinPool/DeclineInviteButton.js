import { useNavigation } from "@react-navigation/native";

import Button from "../../Components/Button";
import { useLocale } from "../../Hooks/useLocale";
import { usePendingInvite } from "../../Hooks/usePendingInvite";
import { useCallable } from "../../Hooks/useTask";
import { useToast } from "../../Hooks/useToast";

/** Takes an invite off Home. An opened link is local, and an invitation is a membership. */
export default function DeclineInviteButton({ code, invitedPoolId }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { showError } = useToast();
  const { markInviteAnswered } = usePendingInvite();

  function closeInvite() {
    markInviteAnswered(code);
    navigation.goBack();
  }

  const withdrawal = useCallable("leavePool", { onSuccess: closeInvite, onError: showError });
  return (
    <Button
      variant="link"
      label={t("join.decline")}
      requiresNetwork={Boolean(invitedPoolId)}
      isLoading={withdrawal.isPending}
      onPress={() => (invitedPoolId ? withdrawal.run({ poolId: invitedPoolId }) : closeInvite())}
    />
  );
}
