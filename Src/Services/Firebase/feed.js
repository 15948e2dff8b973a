import { endAt, getDocsFromServer, limit, query, startAfter } from "firebase/firestore";

import { subscribeToSnapshots } from "./snapshots";

/**
 * Listens to the newest page of `newestFirstQuery`, and fetches older pages on request.
 * `observer.onData` receives `{ items, hasMore }`.
 */
export function openFeed({ newestFirstQuery, pageSize, readItem }, observer) {
  let liveSnapshots = [];
  let olderSnapshots = [];
  let hasMore = false;
  let isAnchored = false;

  const publishItems = () =>
    observer.onData({ items: [...liveSnapshots, ...olderSnapshots].map(readItem), hasMore });

  const subscribeToRange = (constraint) =>
    subscribeToSnapshots(query(newestFirstQuery, constraint), (snapshot) => snapshot.docs, {
      onError: observer.onError,
      onData(snapshots) {
        liveSnapshots = snapshots;
        if (!isAnchored) hasMore = snapshots.length === pageSize;
        publishItems();
      },
    });

  let unsubscribe = subscribeToRange(limit(pageSize));

  async function loadOlderPage() {
    if (!hasMore) return;
    const oldestSnapshot = olderSnapshots.at(-1) ?? liveSnapshots.at(-1);
    // A limited listener drops its oldest item for each new one, which would leave a gap before
    // the older pages. From the first older page on, the listener ends at a fixed item instead.
    if (!isAnchored) {
      isAnchored = true;
      unsubscribe();
      unsubscribe = subscribeToRange(endAt(oldestSnapshot));
    }

    const page = await getDocsFromServer(
      query(newestFirstQuery, startAfter(oldestSnapshot), limit(pageSize)),
    );
    olderSnapshots = [...olderSnapshots, ...page.docs];
    hasMore = page.size === pageSize;
    publishItems();
  }

  return { loadOlderPage, close: () => unsubscribe() };
}
