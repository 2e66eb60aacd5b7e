import type { Attempt } from "../../domain/models/attempt";
import type { Session } from "../session.service";

/** Allows for routine clock corrections. */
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
  const { resetAt, resetCount, queueDrainedAt } = local.profile.get();
  // An `at` before `queueDrainedAt` means that the clock moved back, so the true time is unknown.
  const retained = staleAttempts.filter(
    ({ at }) => at + clockOffset >= resetAt || at < queueDrainedAt - CLOCK_TOLERANCE_MS,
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
