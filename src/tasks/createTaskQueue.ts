/** Starts `task` after every earlier task has settled, and settles with its result. */
export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the next task runs regardless.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
