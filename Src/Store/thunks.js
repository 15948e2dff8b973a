import { randomUUID } from "expo-crypto";

import { signOutUser } from "../Services/Firebase/authService";
import { fetchMembership } from "../Services/Firebase/poolService";
import { clearDeliveredNotifications } from "../Services/Notifications/chatNotifications";
import { reconcileReminders } from "../Services/Notifications/reminderNotifications";
import { selectContribution } from "./Selectors/contributionSelectors";
import { selectUserId } from "./Selectors/sessionSelectors";
import { pendingInviteCleared } from "./Slices/deviceSlice";
import { ownMembershipReceived } from "./Slices/homeSlice";
import { actionQueued, queueCleared } from "./Slices/queueSlice";
import { authRestored } from "./Slices/runtimeSlice";
import { userChanged } from "./Slices/sessionSlice";

/** Queues `action` for `contributions` of one round, at the versions that the user saw. */
export function enqueueAction({ action, contributions, method = null, note = null }) {
  return (dispatch, getState, { clock }) => {
    const [{ poolId, recipientUserId, version }] = contributions;
    // A second tap before the next render repeats the version that the first tap has queued.
    const latest = selectContribution(getState(), contributions[0]);
    if (latest.isQueued && latest.version !== version) return;

    dispatch(
      actionQueued({
        clientActionId: randomUUID(),
        actorUserId: selectUserId(getState()),
        at: clock.now(),
        action,
        poolId,
        recipientUserId,
        targets: contributions.map((contribution) => ({
          payerUserId: contribution.payerUserId,
          expectedVersion: contribution.version,
        })),
        method,
        note,
      }),
    );
  };
}

/** Follows Firebase Auth. A change of user clears what the previous user left on the device. */
export function applyAuthState(userId) {
  return (dispatch, getState, dependencies) => {
    if (userId !== selectUserId(getState())) {
      dispatch(userChanged(userId));
      reconcileReminders(dependencies.pushGateway, []);
      clearDeliveredNotifications(dependencies);
      dependencies.sharing.deleteSharedFiles();
    }
    dispatch(authRestored());
  };
}

/** Finds out why a pool's listener was denied: the user has left it or has been removed. */
export function refreshOwnMembership(poolId) {
  return async (dispatch, getState, { firebase }) => {
    const userId = selectUserId(getState());
    dispatch(ownMembershipReceived(await fetchMembership(firebase, { poolId, userId })));
  };
}

export function signOut() {
  return (dispatch, _, { firebase }) => {
    dispatch(queueCleared());
    dispatch(pendingInviteCleared());
    return signOutUser(firebase);
  };
}
