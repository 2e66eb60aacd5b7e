import { Mutex } from "es-toolkit/promise";

/** Makes a function that runs each task after the ones handed to it before. */
export function oneAtATime(): <T>(task: () => Promise<T>) => Promise<T> {
  const mutex = new Mutex();
  return (task) =>
    mutex
      .acquire()
      .then(task)
      .finally(() => mutex.release());
}
