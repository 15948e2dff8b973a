import { useNavigation } from "@react-navigation/native";

import ConfirmSheet from "../../../Components/Sheets/ConfirmSheet";
import { useLocale } from "../../../Hooks/useLocale";
import { useCallable } from "../../../Hooks/useTask";

export default function LeavePoolSheet({ pool, onClose }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const task = useCallable("leavePool", { onSuccess: () => navigation.popTo("Home") });
  return (
    <ConfirmSheet
      isDestructive
      icon="exit-to-app"
      title={t("leave.title", { pool: pool.name })}
      consequences={[t("leave.losesSeat"), t("leave.canAskAgain")]}
      confirmLabel={t("leave.action")}
      task={task}
      onConfirm={() => task.run({ poolId: pool.id })}
      onClose={onClose}
    />
  );
}
