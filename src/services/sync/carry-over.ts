import type { Attempt } from "../../domain/models/attempt";
import type { Session } from "../session.service";

/** An attempt's `order` exceeds its `at` by less than this unless some device's clock is wrong. */
const CLOCK_TOLERANCE_MS = 60_000;

/**
 * Requeues those of `staleAttempts` that may have been made after the last reset. They were all
 * made before this device learned of it.
 */
export async function carryOverAttempts(
  { local, remote, clock }: Session,
  staleAttempts: readonly Attempt[],
): Promise<void> {
  if (staleAttempts.length === 0) return;
  const requestedAt = clock.now();
  // The offset includes the request's latency, which errs toward keeping an attempt.
  const clockOffset = (await remote.readServerTime()) - requestedAt;
  const { resetAt, resetCount } = local.profile.get();
  const retained = staleAttempts.filter(
    ({ at, order }) => at + clockOffset >= resetAt || order - at > CLOCK_TOLERANCE_MS,
  );
  // The server may hold the immutable original, so the copy needs a new, deterministic id.
  await local.log.enqueueAttempts(
    retained.map((attempt) => ({
      ...attempt,
      id: attempt.id.replace(/(~\d+)?$/, `~${resetCount}`),
      resetCount,
    })),
  );
}
