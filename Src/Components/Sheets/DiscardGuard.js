import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";

import { useLocale } from "../../Hooks/useLocale";
import ConfirmSheet from "./ConfirmSheet";

const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/**
 * Asks before going back discards a form's changes. With `onStepBack`, going back calls that
 * instead. Other navigation, such as leaving after a save, passes through.
 */
export default function DiscardGuard({ hasChanges, onStepBack }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges || Boolean(onStepBack), ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) {
      navigation.dispatch(action);
    } else if (onStepBack) {
      onStepBack();
    } else {
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      isDestructive
      icon="pencil-off-outline"
      title={t("discard.title")}
      consequences={[t("discard.consequence")]}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
