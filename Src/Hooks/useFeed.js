import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { openMessageFeed } from "../Services/Firebase/chatService";
import { openLogFeed } from "../Services/Firebase/poolService";
import { selectPoolDetail } from "../Store/Selectors/poolSelectors";
import { feedReceived } from "../Store/Slices/poolDetailsSlice";
import { useDependencies } from "./useDependencies";
import { useIsOnline } from "./useSession";
import { useListenerErrorHandler } from "./useSubscription";
import { useTask } from "./useTask";

const FEED_OPENERS = { messages: openMessageFeed, log: openLogFeed };

/** Returns the newest-first `items` of a paged feed: null until loaded, unless they are cached. */
export function useFeed(poolId, feedName) {
  const { firebase } = useDependencies();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const cachedItems = useSelector((state) => selectPoolDetail(state, poolId)?.feeds[feedName]);
  const [page, setPage] = useState(null);
  const feedRef = useRef(null);
  const handleError = useEffectEvent(useListenerErrorHandler(poolId));
  const olderPageTask = useTask(() => feedRef.current.loadOlderPage());

  useEffect(() => {
    const feed = FEED_OPENERS[feedName](firebase, poolId, {
      onError: handleError,
      onData(data) {
        setPage(data);
        dispatch(feedReceived({ poolId, feedName, items: data.items }));
      },
    });
    feedRef.current = feed;
    return feed.close;
  }, [dispatch, firebase, poolId, feedName]);

  return {
    items: page?.items ?? cachedItems ?? null,
    olderPageTask,
    loadOlderPage() {
      if (page?.hasMore && isOnline) olderPageTask.run();
    },
  };
}
