import ConfirmSheet from "../../Components/Sheets/ConfirmSheet";
import { useLocale } from "../../Hooks/useLocale";
import { useQueuedActionCount, useSignOut } from "../../Hooks/useSession";

export default function SignOutSheet({ onClose }) {
  const { t } = useLocale();
  const signOut = useSignOut();
  const count = useQueuedActionCount();
  const hasUnsyncedActions = count > 0;
  return (
    <ConfirmSheet
      isDestructive={hasUnsyncedActions}
      icon="logout"
      title={t("signOut.title")}
      consequences={[
        hasUnsyncedActions && t("signOut.unsynced", { count }),
        t("signOut.clearsPhone"),
      ]}
      confirmLabel={t(hasUnsyncedActions ? "signOut.anyway" : "settings.signOut")}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
