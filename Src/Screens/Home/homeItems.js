function buildSection(titleKey, items) {
  return items.length > 0 ? [{ type: "title", key: titleKey, titleKey }, ...items] : [];
}

function buildTaskItem(task) {
  const key = [task.type, task.pool.id, task.round?.index, task.swapRequest?.id].join(":");
  return { type: "task", key, task };
}

const buildPoolItem = (pool) => ({ type: "pool", key: pool.id, pool });

/** Flattens Home's sections into the items of one virtualized list. */
export function buildHomeItems({ tasks, applications, pendingCode, runningPools, closedPools }) {
  const inviteItems = applications.map((membership) => ({
    type: "invite",
    key: membership.id,
    membership,
  }));
  if (pendingCode) inviteItems.unshift({ type: "invite", key: pendingCode, code: pendingCode });

  return [
    ...tasks.map(buildTaskItem),
    ...buildSection("home.invites", inviteItems),
    ...buildSection("home.myPools", runningPools.map(buildPoolItem)),
    ...buildSection("home.finished", closedPools.map(buildPoolItem)),
  ];
}
