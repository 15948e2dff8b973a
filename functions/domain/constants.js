export const LANGUAGES = ["en", "es", "ar", "fr", "pt"];

export const FREQUENCY = {
  WEEKLY: "weekly",
  BIWEEKLY: "biweekly",
  SEMIMONTHLY: "semimonthly",
  MONTHLY: "monthly",
};

export const POOL_STATUS = {
  DRAFT: "draft",
  ACTIVE: "active",
  COMPLETED: "completed",
  CANCELLED: "cancelled",
};

export const MEMBERSHIP_STATUS = {
  INVITED: "invited",
  REQUESTED: "requested",
  APPROVED: "approved",
  DECLINED: "declined",
  REMOVED: "removed",
  LEFT: "left",
};

export const ROUND_STATUS = {
  UPCOMING: "upcoming",
  OPEN: "open",
  SETTLED: "settled",
};

export const CONTRIBUTION_STATUS = {
  PENDING: "pending",
  SENT: "sent",
  CONFIRMED: "confirmed",
  DISPUTED: "disputed",
  // Belongs to a round that ended before the pool was imported. No member confirmed it.
  PAPER: "paper",
};

export const CONTRIBUTION_ACTION = {
  SEND: "send",
  CONFIRM: "confirm",
  DISPUTE: "dispute",
  UNDO: "undo",
};

export const SWAP_STATUS = {
  PENDING: "pending",
  AWAITING_CAPTAIN: "awaitingCaptain",
  ACCEPTED: "accepted",
  DECLINED: "declined",
  CANCELLED: "cancelled",
  EXPIRED: "expired",
};

export const LOG_TYPE = {
  CREATED: "created",
  APPROVED: "approved",
  DECLINED: "declined",
  REMOVED: "removed",
  LEFT: "left",
  REORDERED: "reordered",
  DRAWN: "drawn",
  TERMS_EDITED: "termsEdited",
  INVITES_OPENED: "invitesOpened",
  INVITES_CLOSED: "invitesClosed",
  CODE_REGENERATED: "codeRegenerated",
  STARTED: "started",
  SWAP: "swap",
  SWAP_APPROVED: "swapApproved",
  SWAP_DECLINED: "swapDeclined",
  ROUND_SETTLED: "roundSettled",
  ROUND_REOPENED: "roundReopened",
  COMPLETED: "completed",
  CANCELLED: "cancelled",
  REPEATED: "repeated",
};

export const EMAIL_TYPE = {
  JOIN_REQUESTED: "joinRequested",
  JOIN_APPROVED: "joinApproved",
  JOIN_DECLINED: "joinDeclined",
  MEMBER_REMOVED: "memberRemoved",
  POOL_STARTED: "poolStarted",
  POOL_CANCELLED: "poolCancelled",
  POOL_REPEATED: "poolRepeated",
  SWAP_REQUESTED: "swapRequested",
  SWAP_AWAITING_CAPTAIN: "swapAwaitingCaptain",
  CONTRIBUTION_DISPUTED: "contributionDisputed",
  REMINDER: "reminder",
};

export const PAYMENT_METHOD_TYPES = [
  "zelle",
  "venmo",
  "cashApp",
  "paypal",
  "pix",
  "mpesa",
  "bank",
  "cash",
  "other",
];

export const REPORT_REASONS = ["spam", "abuse", "scam", "other"];

export const REPORT_STATUS = {
  OPEN: "open",
  RESOLVED: "resolved",
};

export const REPORT_DECISION = {
  DISMISS: "dismiss",
  REMOVE_MESSAGE: "removeMessage",
  SUSPEND_SENDER: "suspendSender",
  RESTORE_SENDER: "restoreSender",
};

export const REMINDER_LEAD_DAYS = [2, 1, 0];
