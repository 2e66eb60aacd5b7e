import type { Device } from "../device";
import type { Observable } from "../observable";
import type { RecordSnapshot } from "../record.service";
import type { SyncService } from "../sync.service";

/** Lets the first screen paint before the Firebase SDK is fetched. */
export const SETTLE_MS = 500;
const UPLOAD_DELAY_MS = 2_000;
const BACK_OFF_MS = { first: 4_000, longest: 300_000 };

/** Doubles with each failure. The random part spreads out a classroom that reconnects at once. */
function backOff(failures: number): number {
  const longest = Math.min(BACK_OFF_MS.first * 2 ** (failures - 1), BACK_OFF_MS.longest);
  return longest * (1 - Math.random() / 4);
}

/** Decides when to sync, until the function that it returns is called. */
export function scheduleSync(
  sync: SyncService,
  record: Observable<RecordSnapshot>,
  { online, inForeground }: Device,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let seen = record.get();

  const cancel = (): void => {
    clearTimeout(timer);
    timer = undefined;
  };
  // What is planned already stands, so new answers do not cut a back-off short.
  const plan = (kind: "run" | "upload", delay: number): void => {
    timer ??= setTimeout(() => {
      timer = undefined;
      void sync[kind]();
    }, delay);
  };

  const onRecordChange = (): void => {
    const before = seen;
    seen = record.get();
    if (seen.status !== before.status || seen.storageDamaged !== before.storageDamaged) {
      plan("run", SETTLE_MS);
    } else if (seen.waiting > before.waiting || seen.learner !== before.learner) {
      plan("upload", UPLOAD_DELAY_MS);
    }
  };
  const onActivityChange = (): void => {
    const activity = sync.activity.get();
    if (activity === "idle") failures = 0;
    if (activity !== "failed") return;
    cancel();
    plan("run", backOff(++failures));
  };

  const subscriptions = [
    record.subscribe(onRecordChange),
    sync.activity.subscribe(onActivityChange),
    online.subscribe(() => void sync.run()),
    inForeground.subscribe(() => void (inForeground.get() ? sync.run() : sync.upload())),
  ];
  if (seen.status === "ready") plan("run", SETTLE_MS);
  return () => [cancel, ...subscriptions].forEach((stop) => stop());
}
