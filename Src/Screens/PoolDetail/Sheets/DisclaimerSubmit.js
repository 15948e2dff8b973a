import { useState } from "react";

import Button from "../../../Components/Button";
import ErrorText from "../../../Components/ErrorText";
import Disclaimer from "../../../Components/Pool/Disclaimer";
import { useLocale } from "../../../Hooks/useLocale";

/** The disclaimer, and a button that runs `task` with `input` once it is accepted. */
export default function DisclaimerSubmit({ label, task, input }) {
  const { t } = useLocale();
  const [acceptedDisclaimer, setAcceptedDisclaimer] = useState(false);
  return (
    <>
      <Disclaimer isAccepted={acceptedDisclaimer} onChange={setAcceptedDisclaimer} />
      <ErrorText message={task.errorMessage} />
      <Button
        requiresNetwork
        label={label}
        disabledReason={acceptedDisclaimer ? null : t("disclaimer.required")}
        isLoading={task.isPending}
        onPress={() => task.run({ ...input, acceptedDisclaimer })}
      />
    </>
  );
}
