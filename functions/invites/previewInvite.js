import { object } from "yup";

import { parseInviteCode } from "../domain/inviteCode.js";
import { validateInput } from "../domain/schemas.js";
import { defineCallable, requireUserId } from "../lib/callable.js";
import { db } from "../lib/firebase.js";
import { codeTextSchema } from "../lib/inputSchemas.js";
import { getUser } from "../lib/users.js";
import { buildPoolPreview } from "../memberships/membershipDocuments.js";
import { assertInvitesOpen, countInviteLookup, resolveInviteCode } from "./inviteCodes.js";

const inputSchema = object({ code: codeTextSchema }).required();

export const previewInvite = defineCallable(async (request) => {
  const userId = requireUserId(request);
  const inviteCode = parseInviteCode(validateInput(inputSchema, request.data).code);
  await countInviteLookup(userId);

  return db.runTransaction(
    async (transaction) => {
      await getUser(transaction, userId);
      const { pool, membership } = await resolveInviteCode(transaction, inviteCode, userId);
      // A member who opens the link again is led to the pool, even after invites have closed.
      if (!pool.memberIds.includes(userId)) assertInvitesOpen(pool);

      return {
        poolId: pool.id,
        preview: buildPoolPreview(pool),
        membershipStatus: membership?.status ?? null,
      };
    },
    { readOnly: true },
  );
});
