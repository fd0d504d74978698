export type TaskQueue = <Result>(task: () => Result | Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time. A failure rejects only its own promise. */
export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task, task);
    tail = result;
    return result;
  };
}
