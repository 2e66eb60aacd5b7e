import { union } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { dayOf } from "../../domain/learning/days";
import type { Attempt } from "../../domain/models/attempt";
import type { Changes } from "../backend";
import { advanceCursor } from "../record/cursor";
import { getUsage, raiseUsage } from "../record/profile";
import type { ServerCache } from "../record/server-cache";
import type { Session } from "../session.service";

/** Merges all pages together, to fold once. The pages received before a failure are kept. */
export async function pullAttempts({ local, remote, clock }: Session): Promise<void> {
  let failure: unknown;
  await local.log.pullAttempts(async (cursor) => {
    const startedAt = clock.now();
    const { resetCount } = local.profile.get();
    const attempts: Attempt[] = [];
    let maxSyncedAt = 0;
    try {
      await remote.readAttemptsSince(cursor.since, (page) => {
        attempts.push(...page.items.filter((attempt) => attempt.resetCount >= resetCount));
        maxSyncedAt = Math.max(maxSyncedAt, page.maxSyncedAt);
      });
    } catch (error) {
      failure = error;
    }
    const pull = { maxSyncedAt, startedAt, endedAt: clock.now(), isComplete: !failure };
    return { attempts, cursor: advanceCursor(cursor, pull) };
  });
  if (failure) throw failure;
}

export async function pullEntitlement({ local, remote }: Session): Promise<void> {
  const entitlement = await remote.readEntitlement();
  if (!isEqual(entitlement, local.profile.get().entitlement)) {
    await local.patchProfile({ entitlement });
  }
}

export async function refreshCache<T>(
  { clock }: Session,
  cache: ServerCache<T>,
  readSince: (since: number, maxCount: number) => Promise<Changes<T>>,
): Promise<void> {
  const { cursor } = await cache.contents.load();
  const startedAt = clock.now();
  const { items, maxSyncedAt } = await readSince(cursor.since, cache.options.maxItemCount);
  const pull = { maxSyncedAt, startedAt, endedAt: clock.now(), isComplete: true };
  await cache.mergeItems(items, advanceCursor(cursor, pull));
}

/** Reconciles today, and every other day whose local count exceeds the server's. */
export async function reconcileUsage({ local, remote, clock }: Session): Promise<void> {
  const profile = local.profile.get();
  const dirtyDates = profile.usage
    .filter(({ practiceCount, syncedCount }) => practiceCount > syncedCount)
    .map(({ date }) => date);
  for (const date of union(dirtyDates, [dayOf(clock.now())])) {
    const usage = dirtyDates.includes(date)
      ? await remote.raisePracticeCount(date, getUsage(profile, date).practiceCount)
      : await remote.readUsage(date);
    await local.profile.update((latest) =>
      raiseUsage(latest, date, { ...usage, syncedCount: usage.practiceCount }),
    );
  }
}
