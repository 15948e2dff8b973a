// An independent statement of the pool rules. Users are indexes, and user 0 is the Captain. No time
// passes during a run, so round 0 is open and every other round is upcoming.
export const USER_COUNT = 5;
export const CAPTAIN = 0;

export function createModel({ memberCount, swapsRequireApproval }) {
  const order = Array.from({ length: memberCount }, (_, user) => user);
  return {
    status: "draft",
    order,
    swapsRequireApproval,
    membershipStatuses: order.map(() => "approved"),
    deletedUsers: new Set(),
    shares: [],
    swaps: [],
    // The creation, and one approval for each other member.
    captainActionCount: memberCount,
  };
}

export function startModel(model) {
  model.status = "active";
  model.shares = model.order.flatMap((recipient) =>
    model.order
      .filter((payer) => payer !== recipient)
      .map((payer) => ({ payer, recipient, status: "pending", version: 0, lastChange: null })),
  );
}

export function removeFromOrder(model, user, membershipStatus) {
  model.order = model.order.filter((member) => member !== user);
  model.membershipStatuses[user] = membershipStatus;
}

export function listCurrentShares(model) {
  const listUnconfirmed = (user) =>
    model.shares.filter(({ recipient, status }) => recipient === user && status !== "confirmed");
  return model.order.map(listUnconfirmed).find((shares) => shares.length > 0) ?? [];
}

export function getAuthorizedActor(share, action) {
  if (action === "undo") return share.lastChange?.actor;
  return action === "send" ? share.payer : share.recipient;
}

export function isActionPossible(model, share, action) {
  if (action === "undo") return share.lastChange !== null;
  if (action !== "send") return share.status === "sent";
  return (
    share.status === "disputed" ||
    (share.status === "pending" && listCurrentShares(model).includes(share))
  );
}

export function applyShareAction(model, share, action, actor) {
  const nextStatuses = {
    send: "sent",
    confirm: "confirmed",
    dispute: "disputed",
    undo: share.lastChange?.previousStatus,
  };
  share.lastChange = action === "undo" ? null : { actor, previousStatus: share.status };
  share.status = nextStatuses[action];
  share.version += 1;
  if (listCurrentShares(model).length === 0) model.status = "completed";
}

export function canSwap(model, parties) {
  const hasPayment = ({ recipient, status }) => parties.includes(recipient) && status !== "pending";
  return (
    model.status === "active" &&
    parties[0] !== parties[1] &&
    parties.every((user) => model.order.indexOf(user) > 0) &&
    !model.shares.some(hasPayment)
  );
}

/** `swap.decider` is the user whose answer is awaited, or null once the request is closed. */
export function applySwapAcceptance(model, swap) {
  const { parties, decider } = swap;
  if (model.swapsRequireApproval && decider !== CAPTAIN && !parties.includes(CAPTAIN)) {
    swap.decider = CAPTAIN;
    return;
  }
  const [fromTurn, toTurn] = parties.map((user) => model.order.indexOf(user));
  model.order = model.order.with(fromTurn, parties[1]).with(toTurn, parties[0]);
  if (decider === CAPTAIN) model.captainActionCount += 1;
  for (const other of model.swaps) {
    if (other.parties.some((user) => parties.includes(user))) other.decider = null;
  }
}
