import { useRef, useState } from "react";
import { reorderItems } from "react-native-reorderable-list";

import { callFunction } from "../Services/Firebase/callables";
import { useDependencies } from "./useDependencies";
import { useToast } from "./useToast";

/** Shows a moved turn at once, and saves successive moves in the order in which they were made. */
export function useTurnOrder(pool) {
  const { firebase } = useDependencies();
  const { showError } = useToast();
  const [unsavedOrder, setUnsavedOrder] = useState(null);
  const lastSaveRef = useRef(Promise.resolve());

  const hasOtherMembers = unsavedOrder?.length !== pool.memberIds.length;
  if (unsavedOrder && (hasOtherMembers || unsavedOrder.join() === pool.memberIds.join())) {
    setUnsavedOrder(null);
  }
  const memberIds = unsavedOrder ?? pool.memberIds;

  async function saveOrder(order) {
    try {
      await callFunction(firebase, "reorderTurns", { poolId: pool.id, memberIds: order });
    } catch (error) {
      setUnsavedOrder(null);
      showError(error);
    }
  }

  function moveTurn(fromIndex, toIndex) {
    const order = reorderItems(memberIds, fromIndex, toIndex);
    setUnsavedOrder(order);
    lastSaveRef.current = lastSaveRef.current.then(() => saveOrder(order));
  }

  return { memberIds, moveTurn };
}
