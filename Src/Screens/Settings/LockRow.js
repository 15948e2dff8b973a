import SwitchRow from "../../Components/SwitchRow";
import { useLocale } from "../../Hooks/useLocale";
import { useLockSetting } from "../../Hooks/useLock";
import { useIsOnline } from "../../Hooks/useSession";

function getDisabledReasonKey({ isEnabled, availability }, isOnline) {
  // A lock that is on can always be turned off, or a user who removed biometrics would keep it.
  if (!isEnabled && availability !== "available") return `lock.${availability}`;
  return isOnline ? null : "offline.actionDisabled";
}

export default function LockRow() {
  const { t } = useLocale();
  const lock = useLockSetting();
  const reasonKey = getDisabledReasonKey(lock, useIsOnline());
  return (
    <SwitchRow
      icon="fingerprint"
      title={t("settings.lock")}
      subtitle={reasonKey && t(reasonKey)}
      isDisabled={Boolean(reasonKey)}
      value={lock.isEnabled}
      onChange={lock.setEnabled}
    />
  );
}
