import ConfirmSheet from "../../../Components/Sheets/ConfirmSheet";
import { useLocale } from "../../../Hooks/useLocale";
import { useCallable } from "../../../Hooks/useTask";

export default function CancelPoolSheet({ pool, onClose }) {
  const { t } = useLocale();
  const task = useCallable("cancelPool", { onSuccess: onClose });
  const hasStarted = pool.startedAt !== null;
  return (
    <ConfirmSheet
      isDestructive
      icon="alert-outline"
      title={t("cancelPool.title", { pool: pool.name })}
      consequences={[
        t("cancelPool.final"),
        hasStarted && t("cancelPool.freezes"),
        hasStarted && t("cancelPool.noRefund"),
      ]}
      confirmLabel={t("cancelPool.action")}
      cancelLabel={t("cancelPool.keep")}
      task={task}
      onConfirm={() => task.run({ poolId: pool.id })}
      onClose={onClose}
    />
  );
}
