import { union } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { dayOf } from "../../domain/learning/days";
import type { Attempt } from "../../domain/models/attempt";
import type { Changes } from "../backend";
import { advance } from "../record/cursor";
import { raiseUsage, usageOn } from "../record/profile";
import type { ServerCache } from "../record/server-cache";
import type { Session } from "../session.service";

/** Merges all the pages at once, to fold once. If the connection drops, what arrived is kept. */
export async function pullAttempts({ local, remote, clock }: Session): Promise<void> {
  let failure: unknown;
  await local.log.pull(async (cursor) => {
    const startedAt = clock.now();
    const { resetCount } = local.profile.get();
    const attempts: Attempt[] = [];
    let newest = 0;
    await remote
      .attemptsSince(cursor.since, (page) => {
        attempts.push(...page.items.filter((attempt) => attempt.resetCount >= resetCount));
        newest = Math.max(newest, page.newest);
      })
      .catch((error: unknown) => (failure = error));
    const pull = { newest, startedAt, endedAt: clock.now(), complete: !failure };
    return { attempts, cursor: advance(cursor, pull) };
  });
  if (failure) throw failure;
}

export async function pullEntitlement({ local, remote }: Session): Promise<void> {
  const entitlement = await remote.readEntitlement();
  if (!isEqual(entitlement, local.profile.get().entitlement)) {
    await local.patchProfile({ entitlement });
  }
}

export async function pullInto<T>(
  { clock }: Session,
  cache: ServerCache<T>,
  fetchSince: (time: number, most: number) => Promise<Changes<T>>,
): Promise<void> {
  const { cursor } = await cache.stored.load();
  const startedAt = clock.now();
  const { items, newest } = await fetchSince(cursor.since, cache.kind.most);
  const pull = { newest, startedAt, endedAt: clock.now(), complete: true };
  await cache.merge(items, advance(cursor, pull));
}

/** Today's counts, and those of any day that was spent offline. */
export async function reconcileUsage({ local, remote, clock }: Session): Promise<void> {
  const profile = local.profile.get();
  const unsynced = profile.usage.filter((day) => day.practiceCount > day.syncedCount);
  const dates = unsynced.map((day) => day.date);
  for (const date of union(dates, [dayOf(clock.now())])) {
    const usage = await remote.reconcileUsage(date, usageOn(profile, date).practiceCount);
    await local.profile.update((latest) =>
      raiseUsage(latest, date, { ...usage, syncedCount: usage.practiceCount }),
    );
  }
}
