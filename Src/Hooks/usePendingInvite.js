import { useDispatch, useSelector } from "react-redux";

import { selectPendingInvite } from "../Store/Selectors/sessionSelectors";
import { pendingInviteCleared } from "../Store/Slices/deviceSlice";

/** The code of an invite link that was opened and not yet answered. */
export function usePendingInvite() {
  const dispatch = useDispatch();
  const pendingCode = useSelector(selectPendingInvite)?.code ?? null;
  return {
    pendingCode,
    markInviteAnswered(code) {
      if (code === pendingCode) dispatch(pendingInviteCleared());
    },
  };
}
