export const MIN_AGE_YEARS = 18;
export const MIN_SEATS = 3;
export const MAX_SEATS = 30;
export const MIN_AMOUNT_MAJOR_UNITS = 1;
export const MAX_AMOUNT_MAJOR_UNITS = 1_000_000;
export const MAX_START_DATE_OFFSET_YEARS = 5;

export const MAX_EMAIL_LENGTH = 254;
export const MAX_NAME_LENGTH = 40;
export const MAX_GOAL_LENGTH = 80;
export const MAX_NOTE_LENGTH = 200;
export const MAX_PAYMENT_DETAILS_LENGTH = 140;
// firestore.rules repeats this value.
export const MAX_MESSAGE_LENGTH = 1000;

export const MAX_PENDING_JOIN_REQUESTS = 60;
export const MAX_HISTORY_LENGTH = 60;
