import { chunk } from "es-toolkit/array";
import { dayOf, midnightOf } from "../../domain/learning/days";
import { progressOn, type Progress } from "../../domain/learning/progress";
import { CURRENT } from "../../domain/models/paths";
import { BATCH_SIZE, type Summary } from "../backend";
import type { Session } from "../session.service";

/** The fold as documents. They are never read back: every device folds the attempts itself. */
function summariesOf({ skills, reviews, streak }: Progress, resetCount: number): Summary[] {
  const touched = Object.values(skills).filter(
    (skill) => skill.attempts > 0 || skill.lessonDone || skill.everPassed,
  );
  const { current, best, lastActiveDate } = streak;
  return [
    { path: `streak/${CURRENT}`, fields: { current, best, lastActiveDate, resetCount } },
    ...touched.map(
      ({ skillId, mastery, state, lessonDone, attempts, correct, lastPracticedAt }) => ({
        path: `skillProgress/${skillId}`,
        fields: {
          skillId,
          mastery,
          state,
          lessonDone,
          attempts,
          correct,
          lastPracticedAt,
          resetCount,
        },
      }),
    ),
    ...reviews.map(({ questionId, dueDay, intervalDays, ease, lapses }) => {
      const dueAt = midnightOf(dueDay).getTime();
      const fields = { questionId, dueAt, intervalDays, ease, lapses, resetCount };
      return { path: `reviewItems/${questionId}`, fields };
    }),
  ];
}

/** Leaves out the value that names the document, since the path holds it already. */
function digestOf({ path, fields = {} }: Summary): string {
  return Object.values(fields)
    .filter((value) => !path.endsWith(`/${value}`))
    .join();
}

/** Writes the summaries that have changed since this device last wrote them. */
export async function publishSummaries({ local, remote, clock }: Session): Promise<void> {
  const { entitlement, resetCount } = local.profile.get();
  const progress = progressOn(local.log.fold.get(), dayOf(clock.now()), entitlement);
  const summaries = summariesOf(progress, resetCount);
  const paths = new Set(summaries.map(({ path }) => path));

  const published = await local.published.load();
  const changed = summaries.filter((summary) => published[summary.path] !== digestOf(summary));
  const gone = Object.keys(published).filter((path) => !paths.has(path));
  const writes: Summary[] = [...changed, ...gone.map((path) => ({ path }))];

  for (const batch of chunk(writes, BATCH_SIZE)) {
    await remote.writeSummaries(batch);
    await local.published.update((known) => {
      const digests = { ...known };
      for (const summary of batch) {
        if (summary.fields) digests[summary.path] = digestOf(summary);
        else delete digests[summary.path];
      }
      return digests;
    });
  }
}
