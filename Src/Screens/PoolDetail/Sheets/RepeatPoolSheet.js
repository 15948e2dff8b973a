import { useNavigation } from "@react-navigation/native";
import { getDefaultStartDate } from "@rondara/functions/domain/schedule";
import { useState } from "react";

import StartDateField from "../../../Components/Pool/StartDateField";
import Sheet from "../../../Components/Sheets/Sheet";
import { useLocale } from "../../../Hooks/useLocale";
import { useToday } from "../../../Hooks/useSession";
import { useCallable } from "../../../Hooks/useTask";
import DisclaimerSubmit from "./DisclaimerSubmit";

export default function RepeatPoolSheet({ pool, onClose }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [startDate, setStartDate] = useState(getDefaultStartDate(pool.frequency, useToday()));
  const task = useCallable("repeatPool", {
    onSuccess: ({ nextPoolId }) => navigation.replace("PoolDetail", { poolId: nextPoolId }),
  });

  return (
    <Sheet title={t("repeat.title")} subtitle={t("repeat.message")} onClose={onClose}>
      <StartDateField frequency={pool.frequency} value={startDate} onChange={setStartDate} />
      <DisclaimerSubmit
        label={t("repeat.confirm")}
        task={task}
        input={{ poolId: pool.id, startDate }}
      />
    </Sheet>
  );
}
