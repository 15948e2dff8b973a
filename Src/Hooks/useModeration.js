import { useEffect, useEffectEvent, useState } from "react";

import { fetchIsModerator } from "../Services/Firebase/authService";
import { useDependencies } from "./useDependencies";
import { useIsOnline } from "./useSession";
import { useCallable, useTask } from "./useTask";

function useEffectWhenOnline(onOnline) {
  const isOnline = useIsOnline();
  const handleOnline = useEffectEvent(onOnline);
  useEffect(() => {
    if (isOnline) handleOnline();
  }, [isOnline]);
}

export function useIsModerator() {
  const { firebase } = useDependencies();
  const [isModerator, setIsModerator] = useState(false);
  const claimTask = useTask(() => fetchIsModerator(firebase), {
    onSuccess: (result) => setIsModerator(result),
  });
  useEffectWhenOnline(claimTask.run);
  return isModerator;
}

/** Returns the reports that have `status`, page by page. `reports` is null until the first page. */
export function useReports(status) {
  const [{ reports, hasMore }, setList] = useState({ reports: null, hasMore: true });
  const pageTask = useCallable("listReports", {
    onSuccess: (page) =>
      setList((list) => ({ ...page, reports: [...(list.reports ?? []), ...page.reports] })),
  });

  function loadNextPage() {
    if (hasMore) pageTask.run({ status, afterReportId: reports?.at(-1)?.id ?? null });
  }

  function replaceReport(changed) {
    setList((list) => ({
      ...list,
      reports: list.reports.map((report) => (report.id === changed.id ? changed : report)),
    }));
  }

  useEffectWhenOnline(() => reports === null && loadNextPage());
  return { reports, pageTask, loadNextPage, replaceReport };
}
