import { object, string } from "yup";

import { REPORT_STATUS } from "../domain/constants.js";
import { validateInput } from "../domain/schemas.js";
import { defineCallable } from "../lib/callable.js";
import { collections } from "../lib/collections.js";
import { readDocument } from "../lib/documents.js";
import { requireModeratorId } from "./moderators.js";
import { assertReportOpened, buildReportView, reportIdSchema } from "./reportViews.js";

const PAGE_SIZE = 20;

const inputSchema = object({
  status: string().strict().required().oneOf(Object.values(REPORT_STATUS)),
  afterReportId: reportIdSchema.notRequired(),
}).required();

/** Open reports come oldest first, and resolved ones newest first. */
export const listReports = defineCallable(async (request) => {
  await requireModeratorId(request);
  const { status, afterReportId } = validateInput(inputSchema, request.data);

  let query = collections.reports
    .where("status", "==", status)
    .orderBy("at", status === REPORT_STATUS.OPEN ? "asc" : "desc");
  if (afterReportId) {
    const cursor = await collections.reports.doc(afterReportId).get();
    assertReportOpened(readDocument(cursor));
    query = query.startAfter(cursor);
  }
  const page = await query.limit(PAGE_SIZE).get();

  return {
    reports: await Promise.all(page.docs.map(readDocument).map(buildReportView)),
    hasMore: page.size === PAGE_SIZE,
  };
});
