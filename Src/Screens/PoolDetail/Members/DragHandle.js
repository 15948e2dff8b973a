import { AccessibilityInfo } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import IconButton from "../../../Components/IconButton";
import { useHaptics } from "../../../Hooks/useHaptics";
import { useLocale } from "../../../Hooks/useLocale";
import { useIsOnline } from "../../../Hooks/useSession";

const INDEX_OFFSETS = { moveUp: -1, moveDown: 1 };

/** Starts a drag on touch, and offers the same change as two screen reader actions. */
export default function DragHandle({ name, turnIndex, turnCount, onMove }) {
  const { t } = useLocale();
  const { playSelectionHaptic } = useHaptics();
  const isOnline = useIsOnline();
  const startDrag = useReorderableDrag();
  const actions = Object.entries(INDEX_OFFSETS)
    .filter(([, offset]) => isOnline && turnIndex + offset >= 0 && turnIndex + offset < turnCount)
    .map(([actionName]) => ({ name: actionName, label: t(`members.${actionName}`) }));

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const toIndex = turnIndex + INDEX_OFFSETS[actionName];
    onMove(turnIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(t("members.moved", { name, turn: toIndex + 1 }));
  }

  function handlePressIn() {
    playSelectionHaptic();
    startDrag();
  }

  return (
    <IconButton
      icon="drag"
      variant="plain"
      label={t("members.reorder", { name })}
      isDisabled={!isOnline}
      accessibilityActions={actions}
      onAccessibilityAction={handleAccessibilityAction}
      onPressIn={handlePressIn}
    />
  );
}
