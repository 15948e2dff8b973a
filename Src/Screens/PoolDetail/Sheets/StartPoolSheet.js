import { REASON } from "@rondara/functions/domain/errors";
import { getDefaultStartDate } from "@rondara/functions/domain/schedule";
import { hasStartDatePassed } from "@rondara/functions/domain/terms";
import { useState } from "react";

import Banner from "../../../Components/Banner";
import PotCard from "../../../Components/Pool/PotCard";
import StartDateField from "../../../Components/Pool/StartDateField";
import Sheet from "../../../Components/Sheets/Sheet";
import { useLocale } from "../../../Hooks/useLocale";
import { useToday } from "../../../Hooks/useSession";
import { useCallable } from "../../../Hooks/useTask";
import { getRefusal } from "../../../Utils/errors";
import DisclaimerSubmit from "./DisclaimerSubmit";

export default function StartPoolSheet({ pool, onStarted, onClose }) {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const defaultDate = getDefaultStartDate(pool.frequency, today);
  const [newStartDate, setNewStartDate] = useState(
    hasStartDatePassed(pool, today) ? defaultDate : null,
  );
  const startDate = newStartDate ?? pool.startDate;
  const memberCount = pool.memberIds.length;

  const task = useCallable("startPool", {
    onSuccess() {
      onStarted();
      onClose();
    },
    // The date can have passed in the pool's time zone and not yet in the device's.
    onError: (error) =>
      getRefusal(error)?.reason === REASON.START_DATE_PASSED && setNewStartDate(defaultDate),
  });

  return (
    <Sheet
      title={t("start.withMembers", { count: memberCount })}
      subtitle={t("start.message", { date: formatDate(startDate, "long") })}
      onClose={onClose}
    >
      <PotCard terms={pool} memberCount={memberCount} />
      {pool.paperRoundCount > 0 && (
        <Banner
          icon="notebook-outline"
          tone="info"
          message={t("join.paperRounds", { count: pool.paperRoundCount })}
        />
      )}
      {newStartDate && (
        <>
          <Banner
            icon="calendar-alert"
            message={t("start.datePassed", { date: formatDate(pool.startDate) })}
          />
          <StartDateField
            frequency={pool.frequency}
            value={newStartDate}
            onChange={setNewStartDate}
          />
        </>
      )}
      <DisclaimerSubmit
        label={t("start.action")}
        task={task}
        input={{ poolId: pool.id, startDate, expectedMemberIds: pool.memberIds }}
      />
    </Sheet>
  );
}
