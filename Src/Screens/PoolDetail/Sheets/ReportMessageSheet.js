import { REPORT_REASONS } from "@rondara/functions/domain/constants";
import { useState } from "react";

import Button from "../../../Components/Button";
import ErrorText from "../../../Components/ErrorText";
import RadioGroup from "../../../Components/Fields/RadioGroup";
import Sheet from "../../../Components/Sheets/Sheet";
import { useReportMessage } from "../../../Hooks/useChat";
import { useLocale } from "../../../Hooks/useLocale";
import { useToast } from "../../../Hooks/useToast";

export default function ReportMessageSheet({ message, onClose }) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const [reason, setReason] = useState(null);
  const task = useReportMessage(message, {
    onSuccess(isNewReport) {
      showSuccess(t(isNewReport ? "report.sent" : "report.alreadySent"));
      onClose();
    },
  });

  return (
    <Sheet title={t("report.title")} subtitle={t("report.message")} onClose={onClose}>
      <RadioGroup
        options={REPORT_REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <ErrorText message={task.errorMessage} />
      <Button
        requiresNetwork
        label={t("report.send")}
        disabledReason={reason ? null : t("report.reasonRequired")}
        isLoading={task.isPending}
        onPress={() => task.run(reason)}
      />
    </Sheet>
  );
}
