export { completeProfile } from "./auth/completeProfile.js";
export { requestCode } from "./auth/requestCode.js";
export { verifyCode } from "./auth/verifyCode.js";

export { deleteAccount } from "./account/deleteAccount.js";
export { savePaymentMethods } from "./account/savePaymentMethods.js";
export { updateProfile } from "./account/updateProfile.js";

export { cancelPool } from "./pools/cancelPool.js";
export { createPool } from "./pools/createPool.js";
export { drawTurnOrder } from "./pools/drawTurnOrder.js";
export { editTerms } from "./pools/editTerms.js";
export { reorderTurns } from "./pools/reorderTurns.js";
export { repeatPool } from "./pools/repeatPool.js";
export { startPool } from "./pools/startPool.js";

export { joinByCode } from "./invites/joinByCode.js";
export { previewInvite } from "./invites/previewInvite.js";
export { regenerateCode } from "./invites/regenerateCode.js";
export { serveInvitePage } from "./invites/serveInvitePage.js";
export { setInviteActive } from "./invites/setInviteActive.js";

export { decideJoinRequest } from "./memberships/decideJoinRequest.js";
export { leavePool } from "./memberships/leavePool.js";
export { removeMember } from "./memberships/removeMember.js";

export { applyContributionAction } from "./contributions/applyContributionAction.js";

export { acceptSwap } from "./swaps/acceptSwap.js";
export { cancelSwap } from "./swaps/cancelSwap.js";
export { declineSwap } from "./swaps/declineSwap.js";
export { requestSwap } from "./swaps/requestSwap.js";

export { updateChatSummary } from "./chat/updateChatSummary.js";

export { decideReport } from "./moderation/decideReport.js";
export { listReports } from "./moderation/listReports.js";
export { openReport } from "./moderation/openReport.js";

export { sendQueuedEmail } from "./email/sendQueuedEmail.js";

export { removeExpiredRecords } from "./jobs/removeExpiredRecords.js";
export { sendDueReminders } from "./jobs/sendDueReminders.js";
