import { fetchPoolContributions } from "../Services/Firebase/poolService";
import { applyTimeout } from "../Utils/errors";
import { buildStatementCsv } from "../Utils/Statement/csv";
import { buildStatementHtml } from "../Utils/Statement/html";
import { buildRoundSummary } from "../Utils/Statement/roundSummary";
import { getStatementFileName } from "../Utils/Statement/statement";
import { useDependencies } from "./useDependencies";
import { useLocale } from "./useLocale";
import { useTask } from "./useTask";

/** A task that shares the server's record of `pool` as "pdf", "csv" or "summary". */
export function useShareStatement(pool) {
  const { clock, firebase, sharing } = useDependencies();
  const localeContext = useLocale();

  return useTask(async (format) => {
    const contributions = await applyTimeout(fetchPoolContributions(firebase, pool.id));
    const statement = { pool, contributions, now: clock.now() };
    const fileName = getStatementFileName(statement, format);

    if (format === "pdf")
      return sharing.sharePdf({ fileName, html: buildStatementHtml(statement, localeContext) });
    if (format === "csv")
      return sharing.shareCsv({ fileName, text: buildStatementCsv(statement, localeContext) });
    return sharing.shareText(buildRoundSummary(statement, localeContext));
  });
}
