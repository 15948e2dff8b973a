import ConfirmSheet from "../../../Components/Sheets/ConfirmSheet";
import { useLocale } from "../../../Hooks/useLocale";
import { useSetUserBlocked } from "../../../Hooks/useSettings";
import { useTask } from "../../../Hooks/useTask";

export default function BlockUserSheet({ pool, userId, onClose }) {
  const { t, formatName } = useLocale();
  const setUserBlocked = useSetUserBlocked();
  const task = useTask(() => setUserBlocked(userId, true), { onSuccess: onClose });
  return (
    <ConfirmSheet
      isDestructive
      icon="account-cancel-outline"
      title={t("block.title", { name: formatName(pool, userId) })}
      consequences={[t("block.hidesMessages"), t("block.keepsPayments"), t("block.reversible")]}
      confirmLabel={t("block.confirm")}
      task={task}
      onConfirm={() => task.run()}
      onClose={onClose}
    />
  );
}
