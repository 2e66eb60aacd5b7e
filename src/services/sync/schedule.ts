import { isEqual } from "es-toolkit/predicate";
import type { Device } from "../device";
import type { Observable } from "../observable";
import type { RecordSnapshot } from "../record.service";
import type { SyncService } from "../sync.service";

/** Lets a screen paint before a sync, and the first one's import of the Firebase SDK, begins. */
export const SYNC_START_DELAY_MS = 500;
const UPLOAD_DELAY_MS = 2_000;
const INITIAL_BACKOFF_MS = 4_000;
const MAX_BACKOFF_MS = 300_000;

/** Exponential, with jitter so that devices that failed together do not retry together. */
function getBackoffMs(failureCount: number): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return backoffMs * (1 - Math.random() / 4);
}

/** Starts syncing automatically. Returns the function that stops it. */
export function scheduleSync(
  sync: SyncService,
  record: Observable<RecordSnapshot>,
  { online, inForeground }: Device,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let snapshot = record.get();

  const setTimer = (method: "run" | "upload", delayMs: number): void => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      timer = undefined;
      void sync[method]();
    }, delayMs);
  };

  const handleRecordChange = (): void => {
    const previous = snapshot;
    snapshot = record.get();
    const needsPull =
      snapshot.status !== previous.status ||
      snapshot.isStorageCorrupt !== previous.isStorageCorrupt;
    const hasLocalChanges =
      snapshot.pendingCount > previous.pendingCount || !isEqual(snapshot.learner, previous.learner);
    if (needsPull) setTimer("run", SYNC_START_DELAY_MS);
    // An existing timer is kept, so that new answers do not shorten a back-off.
    else if (hasLocalChanges && timer === undefined) setTimer("upload", UPLOAD_DELAY_MS);
  };

  const handleActivityChange = (): void => {
    const activity = sync.activity.get();
    if (activity === "failed") setTimer("run", getBackoffMs(++failureCount));
    if (activity === "idle" && failureCount > 0) {
      failureCount = 0;
      // Replaces the back-off timer, which would otherwise delay the next answers.
      setTimer("upload", UPLOAD_DELAY_MS);
    }
  };

  const handleForegroundChange = (): void => {
    // Only a full sync writes the practice count, which the learner's other device needs.
    const hasUnsyncedCount = snapshot.usage.some((day) => day.practiceCount > day.syncedCount);
    void (inForeground.get() || hasUnsyncedCount ? sync.run() : sync.upload());
  };

  const unsubscribers = [
    record.subscribe(handleRecordChange),
    sync.activity.subscribe(handleActivityChange),
    online.subscribe(() => void sync.run()),
    inForeground.subscribe(handleForegroundChange),
  ];
  if (snapshot.status === "ready") setTimer("run", SYNC_START_DELAY_MS);
  return () => {
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
