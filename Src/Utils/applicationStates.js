import { MEMBERSHIP_STATUS, POOL_STATUS } from "@rondara/functions/domain/constants";

const APPEARANCES = {
  invited: { icon: "email-heart-outline", tone: "cream" },
  requested: { icon: "timer-sand", tone: "cream" },
  declined: { icon: "account-cancel-outline", tone: "neutral" },
  removed: { icon: "account-remove-outline", tone: "neutral" },
  started: { icon: "door-closed", tone: "neutral" },
  cancelled: { icon: "cancel", tone: "neutral" },
};

function getStateName({ status, preview }) {
  const isUndecided =
    status === MEMBERSHIP_STATUS.REQUESTED || status === MEMBERSHIP_STATUS.INVITED;
  if (!isUndecided || preview.status === POOL_STATUS.DRAFT) return status;
  return preview.status === POOL_STATUS.CANCELLED ? "cancelled" : "started";
}

/** Returns `{ state, icon, tone }` of a membership that is not approved. */
export function describeApplication(membership) {
  const state = getStateName(membership);
  return { state, ...APPEARANCES[state] };
}
