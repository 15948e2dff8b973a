import { MEMBERSHIP_STATUS } from "./constants.js";
import { REASON } from "./errors.js";

const JOIN_REFUSAL_BY_STATUS = {
  [MEMBERSHIP_STATUS.APPROVED]: REASON.ALREADY_MEMBER,
  [MEMBERSHIP_STATUS.DECLINED]: REASON.JOIN_NOT_ALLOWED,
  [MEMBERSHIP_STATUS.REMOVED]: REASON.JOIN_NOT_ALLOWED,
};

/** A user who left by choice may request again. One whom the Captain refused may not. */
export function findJoinRefusal(membershipStatus) {
  return JOIN_REFUSAL_BY_STATUS[membershipStatus] ?? null;
}
