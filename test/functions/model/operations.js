// Each planner turns random `choices` into `{ actor, name, input, isAllowed, apply }`: a real call,
// the model's verdict on it, and the change that the model expects when the call is allowed.
import { randomUUID } from "node:crypto";

import {
  applyShareAction,
  applySwapAcceptance,
  canSwap,
  CAPTAIN,
  getAuthorizedActor,
  isActionPossible,
  listCurrentShares,
  removeFromOrder,
  startModel,
} from "./poolModel.js";

const pickItem = (items, { itemIndex }) => items[itemIndex % items.length];
const pickActor = (authorizedActor, choices) =>
  choices.hasRandomActor ? choices.otherUser : (authorizedActor ?? choices.user);

function planCaptainAction({ model, choices }, { name, input, isAllowed, apply }) {
  const actor = pickActor(CAPTAIN, choices);
  return {
    actor,
    name,
    input,
    isAllowed: actor === CAPTAIN && isAllowed,
    apply() {
      apply();
      model.captainActionCount += 1;
    },
  };
}

function planJoin({ model, choices: { user }, inviteCode }) {
  return {
    actor: user,
    name: "joinByCode",
    input: { code: inviteCode, acceptedDisclaimer: true },
    isAllowed:
      model.status === "draft" && [undefined, "left"].includes(model.membershipStatuses[user]),
    apply: () => (model.membershipStatuses[user] = "requested"),
  };
}

function planApproval(context) {
  const {
    model,
    choices: { user },
    userIds,
  } = context;
  return planCaptainAction(context, {
    name: "decideJoinRequest",
    input: { applicantId: userIds[user], isApproved: true },
    isAllowed: model.status === "draft" && model.membershipStatuses[user] === "requested",
    apply() {
      model.order.push(user);
      model.membershipStatuses[user] = "approved";
    },
  });
}

function planRemoval(context) {
  const {
    model,
    choices: { user },
    userIds,
  } = context;
  return planCaptainAction(context, {
    name: "removeMember",
    input: { memberId: userIds[user] },
    isAllowed: model.status === "draft" && user !== CAPTAIN && model.order.includes(user),
    apply: () => removeFromOrder(model, user, "removed"),
  });
}

function planReorder(context) {
  const { model, userIds } = context;
  const order = [...model.order.slice(1), model.order[0]];
  return planCaptainAction(context, {
    name: "reorderTurns",
    input: { memberIds: order.map((user) => userIds[user]) },
    isAllowed: model.status === "draft" && order.length > 1,
    apply: () => (model.order = order),
  });
}

function planStart(context) {
  const { model, userIds, startDate } = context;
  return planCaptainAction(context, {
    name: "startPool",
    input: {
      startDate,
      expectedMemberIds: model.order.map((user) => userIds[user]),
      acceptedDisclaimer: true,
    },
    isAllowed: model.status === "draft" && model.order.length >= 3,
    apply: () => startModel(model),
  });
}

function planCancellation(context) {
  const { model } = context;
  return planCaptainAction(context, {
    name: "cancelPool",
    isAllowed: ["draft", "active"].includes(model.status),
    apply: () => (model.status = "cancelled"),
  });
}

function planDeletion({ model, choices: { user } }) {
  return {
    actor: user,
    name: "deleteAccount",
    isAllowed: !(model.status === "active" && model.order.includes(user)),
    apply() {
      model.deletedUsers.add(user);
      if (model.status !== "draft") return;
      if (user === CAPTAIN) {
        model.status = "cancelled";
        model.captainActionCount += 1;
      } else {
        removeFromOrder(model, user, "left");
      }
    },
  };
}

function planShareAction({ model, choices, userIds }, share, action) {
  const authorizedActor = getAuthorizedActor(share, action);
  const actor = pickActor(authorizedActor, choices);
  const expectedVersion = choices.isStale ? Math.max(0, share.version - 1) : share.version;
  return {
    actor,
    name: "applyContributionAction",
    input: {
      action,
      clientActionId: randomUUID(),
      recipientUserId: userIds[share.recipient],
      targets: [{ payerUserId: userIds[share.payer], expectedVersion }],
    },
    isAllowed:
      model.status === "active" &&
      actor === authorizedActor &&
      expectedVersion === share.version &&
      isActionPossible(model, share, action),
    apply: () => applyShareAction(model, share, action, actor),
  };
}

/** Plans the next step towards completion, so that sequences reach the last round. */
function planProgress(context) {
  const { model, choices } = context;
  const share = pickItem(listCurrentShares(model), choices);
  if (share) return planShareAction(context, share, share.status === "sent" ? "confirm" : "send");
  return model.membershipStatuses[choices.user] === "requested"
    ? planApproval(context)
    : planJoin(context);
}

function planRandomShareAction(context) {
  const share = pickItem(context.model.shares, context.choices);
  return share ? planShareAction(context, share, context.choices.action) : planStart(context);
}

function planSwapRequest({ model, choices, userIds }) {
  const parties = [choices.user, choices.otherUser];
  const swap = { id: randomUUID(), parties, decider: choices.otherUser };
  const isDuplicate = (other) =>
    other.decider !== null && parties.every((user) => other.parties.includes(user));
  return {
    actor: choices.user,
    name: "requestSwap",
    input: { swapRequestId: swap.id, toUserId: userIds[choices.otherUser] },
    isAllowed: canSwap(model, parties) && !model.swaps.some(isDuplicate),
    apply: () => model.swaps.push(swap),
  };
}

function planSwapAcceptance(context) {
  const { model, choices } = context;
  const swap = pickItem(model.swaps, choices);
  if (!swap) return planSwapRequest(context);

  const actor = pickActor(swap.decider, choices);
  return {
    actor,
    name: "acceptSwap",
    input: { swapRequestId: swap.id },
    isAllowed: actor === swap.decider && canSwap(model, swap.parties),
    apply: () => applySwapAcceptance(model, swap),
  };
}

export const OPERATIONS = {
  progress: { weight: 56, plan: planProgress },
  randomShareAction: { weight: 20, plan: planRandomShareAction },
  swapRequest: { weight: 8, plan: planSwapRequest },
  swapAcceptance: { weight: 12, plan: planSwapAcceptance },
  join: { weight: 1, plan: planJoin },
  approval: { weight: 1, plan: planApproval },
  removal: { weight: 3, plan: planRemoval },
  reorder: { weight: 5, plan: planReorder },
  start: { weight: 1, plan: planStart },
  deletion: { weight: 2, plan: planDeletion },
  cancellation: { weight: 1, plan: planCancellation },
};
