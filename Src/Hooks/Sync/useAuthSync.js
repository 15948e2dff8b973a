import { useEffect } from "react";
import { useDispatch } from "react-redux";

import { subscribeToUserId } from "../../Services/Firebase/authService";
import { applyAuthState } from "../../Store/thunks";
import { useDependencies } from "../useDependencies";

export function useAuthSync() {
  const { firebase } = useDependencies();
  const dispatch = useDispatch();
  useEffect(
    () => subscribeToUserId(firebase, (userId) => dispatch(applyAuthState(userId))),
    [dispatch, firebase],
  );
}
