import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { selectPendingInvite } from "../../Store/Selectors/sessionSelectors";
import { pendingInviteShown } from "../../Store/Slices/deviceSlice";
import { useDependencies } from "../useDependencies";

/** Opens the screen that an invite link or a tapped notification points to. */
export function useExternalNavigation() {
  const { pushGateway } = useDependencies();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const pendingInvite = useSelector(selectPendingInvite);

  useEffect(() => {
    if (!pendingInvite || pendingInvite.hasBeenShown) return;
    dispatch(pendingInviteShown());
    navigation.dispatch(StackActions.push("JoinPool", { code: pendingInvite.code }));
  }, [dispatch, navigation, pendingInvite]);

  useEffect(
    () =>
      pushGateway.onMessage(({ poolId, tab, roundIndex }) =>
        navigation.dispatch(StackActions.push("PoolDetail", { poolId, tab, roundIndex })),
      ),
    [navigation, pushGateway],
  );
}
