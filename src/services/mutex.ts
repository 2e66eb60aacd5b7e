import { Mutex } from "es-toolkit/promise";

type RunExclusive = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs its tasks serially, in call order. It is not reentrant. */
export function createMutex(): RunExclusive {
  const mutex = new Mutex();
  return (task) =>
    mutex
      .acquire()
      .then(task)
      .finally(() => mutex.release());
}
