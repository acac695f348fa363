export type SerialRunner = <Result>(task: () => Promise<Result>) => Promise<Result>;
export type CoalescingRunner = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that runs tasks one at a time, in call order. A failure reaches only that task's caller. */
export function createSerialRunner(): SerialRunner {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}

/** Like `createSerialRunner` for one repeated task: all calls made during a run share the next run. */
export function createCoalescingRunner(): CoalescingRunner {
  const runSerially = createSerialRunner();
  let nextRun: Promise<void> | null = null;
  return (task) => {
    nextRun ??= runSerially(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
