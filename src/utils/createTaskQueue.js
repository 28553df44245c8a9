/**
 * Returns `enqueueTask(task)`, which runs asynchronous tasks one at a time in call order and resolves or rejects as
 * `task` does. A rejected task does not stop the tasks after it.
 */
export function createTaskQueue() {
  let lastTaskSettled = Promise.resolve();

  return function enqueueTask(task) {
    const taskResult = lastTaskSettled.then(task);
    lastTaskSettled = taskResult.catch(() => {});
    return taskResult;
  };
}
