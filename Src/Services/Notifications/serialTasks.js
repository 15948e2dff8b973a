let lastTask = Promise.resolve();

/** Each notification task reads state and then changes it, so two must not overlap. */
export function runSerially(runTask) {
  lastTask = lastTask.then(runTask, runTask);
  return lastTask;
}
