// Every amount is in integer minor units.
import { CONTRIBUTION_STATUS, POOL_STATUS } from "./constants.js";
import { isPaid, isUnsent } from "./contributions.js";
import { findRecipientRound, isRoundOverdue } from "./rounds.js";

/**
 * Returns one balance per member, in turn order. A share counts as paid only when it is confirmed
 * or recorded on paper. `net` is paid minus received: a member with a positive net is owed money.
 * @param contributions `{ payerUserId, recipientUserId, status }` of every share in `pool`.
 */
export function calculateBalances(pool, contributions, now) {
  const sumShares = (shares) => shares.length * pool.amount;
  const isOverdue = ({ recipientUserId }) =>
    pool.status === POOL_STATUS.ACTIVE &&
    isRoundOverdue(findRecipientRound(pool.rounds, recipientUserId), now);

  return pool.memberIds.map((userId) => {
    const outgoing = contributions.filter(({ payerUserId }) => payerUserId === userId);
    const incoming = contributions.filter(({ recipientUserId }) => recipientUserId === userId);
    const paid = sumShares(outgoing.filter(isPaid));
    const received = sumShares(incoming.filter(isPaid));
    const unconfirmedShares = outgoing.filter(({ status }) => status === CONTRIBUTION_STATUS.SENT);
    const overdueShares = outgoing.filter(isUnsent).filter(isOverdue);
    return {
      userId,
      paid,
      received,
      net: paid - received,
      unsent: sumShares(outgoing.filter(isUnsent)),
      unconfirmed: sumShares(unconfirmedShares),
      overdue: sumShares(overdueShares),
      unconfirmedRecipientIds: unconfirmedShares.map((share) => share.recipientUserId),
      overdueRecipientIds: overdueShares.map((share) => share.recipientUserId),
    };
  });
}

/** Returns fewer transfers than there are members, after which every `net` is zero. */
export function calculateTransfers(balances) {
  const creditors = balances
    .filter(({ net }) => net > 0)
    .map(({ userId, net }) => ({ userId, credit: net }));
  const transfers = [];
  for (const debtor of balances.filter(({ net }) => net < 0)) {
    let debt = -debtor.net;
    for (const creditor of creditors) {
      const amount = Math.min(debt, creditor.credit);
      if (amount === 0) continue;
      transfers.push({ fromUserId: debtor.userId, toUserId: creditor.userId, amount });
      debt -= amount;
      creditor.credit -= amount;
    }
  }
  return transfers;
}
