import ButtonPair from "../../Components/ButtonPair";
import Caption from "../../Components/Caption";
import ErrorText from "../../Components/ErrorText";
import { useLocale } from "../../Hooks/useLocale";
import { useIsOnline } from "../../Hooks/useSession";

function getDisabledReasonKey({ disclaimer, isOnline }) {
  if (disclaimer && !disclaimer.isAccepted) return "disclaimer.required";
  return isOnline ? null : "offline.actionDisabled";
}

/** `submission` is `{ label, task, disclaimer }` on the last step, and null before it. */
export default function WizardFooter({ submission, onBack, onNext }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const reasonKey = submission && getDisabledReasonKey({ ...submission, isOnline });

  return (
    <>
      <ErrorText message={submission?.task.errorMessage} />
      <ButtonPair
        secondary={onBack && { label: t("common.back"), onPress: onBack }}
        primary={{
          variant: "gold",
          label: submission?.label ?? t("common.continue"),
          isDisabled: Boolean(reasonKey),
          isLoading: submission?.task.isPending,
          onPress: onNext,
        }}
      />
      {reasonKey && <Caption isCentered>{t(reasonKey)}</Caption>}
    </>
  );
}
