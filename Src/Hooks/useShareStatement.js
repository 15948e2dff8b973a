import { getCurrentRound } from "@rondara/functions/domain/rounds";
import { fetchPoolContributions, fetchRoundContributions } from "../Services/Firebase/poolService";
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

  async function shareRoundSummary() {
    const round = getCurrentRound(pool.rounds, clock.now());
    const roundKey = { poolId: pool.id, recipientUserId: round.recipientUserId };
    const contributions = await applyTimeout(fetchRoundContributions(firebase, roundKey));
    return sharing.shareText(buildRoundSummary({ pool, round, contributions }, localeContext));
  }

  async function shareFile(format) {
    const contributions = await applyTimeout(fetchPoolContributions(firebase, pool.id));
    const statement = { pool, contributions, now: clock.now() };
    const fileName = getStatementFileName(statement, format);
    return format === "pdf"
      ? sharing.sharePdf({ fileName, html: buildStatementHtml(statement, localeContext) })
      : sharing.shareCsv({ fileName, text: buildStatementCsv(statement, localeContext) });
  }

  return useTask((format) => (format === "summary" ? shareRoundSummary() : shareFile(format)));
}
