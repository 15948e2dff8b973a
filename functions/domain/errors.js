/** Machine-readable causes of a refusal. The app translates each as `errors.<reason>`. */
export const REASON = {
  INVALID_INPUT: "invalidInput",
  SIGNED_OUT: "signedOut",
  ACCOUNT_NOT_FOUND: "accountNotFound",
  RATE_LIMITED: "rateLimited",

  EMAIL_INVALID: "emailInvalid",
  EMAIL_NOT_SENT: "emailNotSent",
  SIGN_IN_CODE_MALFORMED: "signInCodeMalformed",
  SIGN_IN_CODE_INVALID: "signInCodeInvalid",
  UNDERAGE: "underage",
  BIRTH_DATE_INVALID: "birthDateInvalid",
  COUNTRY_REQUIRED: "countryRequired",
  NAME_REQUIRED: "nameRequired",
  TEXT_TOO_LONG: "textTooLong",
  PAYMENT_DETAILS_REQUIRED: "paymentDetailsRequired",
  ACTIVE_POOLS_EXIST: "activePoolsExist",

  AMOUNT_REQUIRED: "amountRequired",
  AMOUNT_MALFORMED: "amountMalformed",
  AMOUNT_SEPARATORS_AMBIGUOUS: "amountSeparatorsAmbiguous",
  AMOUNT_NO_DECIMALS: "amountNoDecimals",
  AMOUNT_TOO_MANY_DECIMALS: "amountTooManyDecimals",
  AMOUNT_TOO_SMALL: "amountTooSmall",
  AMOUNT_TOO_LARGE: "amountTooLarge",
  CURRENCY_INVALID: "currencyInvalid",
  SEATS_OUT_OF_RANGE: "seatsOutOfRange",
  SEATS_BELOW_MEMBER_COUNT: "seatsBelowMemberCount",
  START_DATE_INVALID: "startDateInvalid",
  START_DATE_PASSED: "startDatePassed",
  START_DATE_TOO_FAR: "startDateTooFar",
  START_DATE_NOT_PAYDAY: "startDateNotPayday",
  PAPER_ROUNDS_NOT_DUE: "paperRoundsNotDue",
  PAPER_ROUNDS_TOO_MANY: "paperRoundsTooMany",

  INVITE_CODE_MALFORMED: "inviteCodeMalformed",
  INVITE_CODE_INVALID: "inviteCodeInvalid",
  ALREADY_MEMBER: "alreadyMember",
  JOIN_NOT_ALLOWED: "joinNotAllowed",
  TOO_MANY_JOIN_REQUESTS: "tooManyJoinRequests",
  JOIN_REQUEST_NOT_FOUND: "joinRequestNotFound",
  POOL_FULL: "poolFull",

  NOT_MEMBER: "notMember",
  NOT_CAPTAIN: "notCaptain",
  MEMBER_NOT_FOUND: "memberNotFound",
  MEMBERS_CHANGED: "membersChanged",
  TOO_FEW_MEMBERS: "tooFewMembers",
  CAPTAIN_CANNOT_LEAVE: "captainCannotLeave",
  POOL_NOT_STARTED: "poolNotStarted",
  POOL_STARTED: "poolStarted",
  POOL_COMPLETED: "poolCompleted",
  POOL_CANCELLED: "poolCancelled",

  CONTRIBUTION_NOT_FOUND: "contributionNotFound",
  CONTRIBUTION_CHANGED: "contributionChanged",
  NOT_PAYER: "notPayer",
  NOT_RECIPIENT: "notRecipient",
  ROUND_NOT_OPEN: "roundNotOpen",
  UNDO_NOT_ALLOWED: "undoNotAllowed",
  UNDO_EXPIRED: "undoExpired",
  HISTORY_FULL: "historyFull",

  SWAP_NOT_FOUND: "swapNotFound",
  SWAP_ROUND_STARTED: "swapRoundStarted",
  SWAP_PAYMENT_RECORDED: "swapPaymentRecorded",
  SWAP_ALREADY_REQUESTED: "swapAlreadyRequested",
  SWAP_CLOSED: "swapClosed",
  SWAP_EXPIRED: "swapExpired",

  NOT_MODERATOR: "notModerator",
  REPORT_NOT_FOUND: "reportNotFound",
  REPORT_CLOSED: "reportClosed",
};

export class DomainError extends Error {
  /**
   * @param reason A value of REASON.
   * @param message Technical description, for logs.
   * @param params Values that the translated message interpolates.
   */
  constructor(reason, message, params = {}) {
    super(message);
    this.name = "DomainError";
    this.reason = reason;
    this.params = params;
  }
}
