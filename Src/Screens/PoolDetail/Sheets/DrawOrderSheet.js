import ConfirmSheet from "../../../Components/Sheets/ConfirmSheet";
import { useLocale } from "../../../Hooks/useLocale";
import { useRequestId } from "../../../Hooks/useRequestId";
import { useCallable } from "../../../Hooks/useTask";

export default function DrawOrderSheet({ pool, onClose }) {
  const { t } = useLocale();
  const [drawId] = useRequestId();
  const task = useCallable("drawTurnOrder", { onSuccess: onClose });
  return (
    <ConfirmSheet
      icon="dice-5-outline"
      title={t("draw.title")}
      consequences={[t("draw.fair"), t("draw.logged")]}
      confirmLabel={t("draw.confirm")}
      task={task}
      onConfirm={() => task.run({ poolId: pool.id, drawId })}
      onClose={onClose}
    />
  );
}
