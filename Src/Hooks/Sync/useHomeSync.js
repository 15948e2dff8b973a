import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import {
  subscribeToChatSummaries,
  subscribeToRecentChatPrefs,
} from "../../Services/Firebase/chatService";
import {
  subscribeToIncomingContributions,
  subscribeToOwnMemberships,
  subscribeToPools,
  subscribeToUndecidedSwaps,
} from "../../Services/Firebase/homeService";
import { selectEarliestActiveDate } from "../../Store/Selectors/homeSelectors";
import { chatPrefsReceived, chatSummariesReceived } from "../../Store/Slices/chatSlice";
import {
  incomingContributionsReceived,
  ownMembershipsReceived,
  poolsReceived,
  undecidedSwapsReceived,
} from "../../Store/Slices/homeSlice";
import { getUnreadCutoff } from "../../Utils/unreadMessages";
import { useDependencies } from "../useDependencies";
import { useUserId } from "../useSession";
import { useSubscription } from "../useSubscription";

/** Six listeners, whatever the number of pools. */
export function useHomeSync() {
  const { clock } = useDependencies();
  const dispatch = useDispatch();
  const userId = useUserId();
  const [mountedAt] = useState(() => clock.now());
  const listedAfter = useSelector((state) => (state.home.showsOlderPools ? 0 : mountedAt));
  const minDueDate = useSelector(selectEarliestActiveDate);
  const dispatchAs = (createAction) => ({ onData: (data) => dispatch(createAction(data)) });

  useSubscription(subscribeToPools, { userId, listedAfter }, dispatchAs(poolsReceived));
  useSubscription(
    subscribeToOwnMemberships,
    { userId, listedAfter },
    dispatchAs(ownMembershipsReceived),
  );
  useSubscription(
    subscribeToIncomingContributions,
    { userId, minDueDate },
    dispatchAs(incomingContributionsReceived),
  );
  useSubscription(
    subscribeToUndecidedSwaps,
    { userId, expiresAfter: mountedAt },
    dispatchAs(undecidedSwapsReceived),
  );
  useSubscription(
    subscribeToChatSummaries,
    { userId, listedAfter },
    dispatchAs(chatSummariesReceived),
  );
  useSubscription(
    subscribeToRecentChatPrefs,
    { userId, readAfter: getUnreadCutoff(mountedAt) },
    dispatchAs(chatPrefsReceived),
  );
}
