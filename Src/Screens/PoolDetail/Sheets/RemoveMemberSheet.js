import ConfirmSheet from "../../../Components/Sheets/ConfirmSheet";
import { useLocale } from "../../../Hooks/useLocale";
import { useCallable } from "../../../Hooks/useTask";

export default function RemoveMemberSheet({ pool, memberId, onClose }) {
  const { t, formatName } = useLocale();
  const task = useCallable("removeMember", { onSuccess: onClose });
  return (
    <ConfirmSheet
      isDestructive
      icon="account-remove-outline"
      title={t("removeMember.title", { name: formatName(pool, memberId) })}
      consequences={[t("removeMember.final"), t("removeMember.logged")]}
      confirmLabel={t("common.remove")}
      task={task}
      onConfirm={() => task.run({ poolId: pool.id, memberId })}
      onClose={onClose}
    />
  );
}
