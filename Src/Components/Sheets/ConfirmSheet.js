import { useLocale } from "../../Hooks/useLocale";
import Button from "../Button";
import Consequences from "../Consequences";
import ErrorText from "../ErrorText";
import Sheet from "./Sheet";

/** Asks before an action. `task` is the action's useTask result, when it calls the server. */
export default function ConfirmSheet({
  icon,
  title,
  consequences,
  confirmLabel,
  cancelLabel,
  isDestructive,
  task,
  onConfirm,
  onClose,
}) {
  const { t } = useLocale();
  return (
    <Sheet onClose={onClose}>
      <Consequences
        icon={icon}
        tone={isDestructive ? "danger" : "cream"}
        title={title}
        items={consequences}
      />
      <ErrorText message={task?.errorMessage} />
      <Button
        variant={isDestructive ? "danger" : "gold"}
        label={confirmLabel}
        requiresNetwork={Boolean(task)}
        isLoading={task?.isPending}
        onPress={onConfirm}
      />
      <Button variant="outline" label={cancelLabel ?? t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
