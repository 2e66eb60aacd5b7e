import { chunk } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { dayOf, midnightOf } from "../../domain/learning/days";
import { progressOn, type Progress } from "../../domain/learning/progress";
import { CURRENT } from "../../domain/models/paths";
import { BATCH_SIZE, type Summary } from "../backend";
import type { Session } from "../session.service";

const SKILL_FIELDS = [
  "skillId",
  "mastery",
  "state",
  "lessonDone",
  "attempts",
  "correct",
  "lastPracticedAt",
] as const;

/** The fold as documents. No device reads them: each folds the attempts itself. */
function buildSummaries({ skills, reviews, streak }: Progress, resetCount: number): Summary[] {
  const startedSkills = Object.values(skills).filter(
    (skill) => skill.attempts > 0 || skill.lessonDone || skill.everPassed,
  );
  const { current, best, lastActiveDate } = streak;
  return [
    { path: `streak/${CURRENT}`, fields: { current, best, lastActiveDate, resetCount } },
    ...startedSkills.map((skill) => ({
      path: `skillProgress/${skill.skillId}`,
      fields: { ...pick(skill, SKILL_FIELDS), resetCount },
    })),
    ...reviews.map(({ questionId, dueDay, intervalDays, ease, lapses }) => {
      const dueAt = midnightOf(dueDay).getTime();
      const fields = { questionId, dueAt, intervalDays, ease, lapses, resetCount };
      return { path: `reviewItems/${questionId}`, fields };
    }),
  ];
}

/** Omits the field that repeats the document's id. */
function computeDigest({ path, fields }: Summary): string {
  return Object.values(fields)
    .filter((value) => !path.endsWith(`/${value}`))
    .join();
}

/** Writes the summaries that have changed since this device last wrote them. */
export async function publishSummaries({ local, remote, clock }: Session): Promise<void> {
  const { entitlement, resetCount } = local.profile.get();
  const progress = progressOn(local.log.fold.get(), dayOf(clock.now()), entitlement);
  const summaries = buildSummaries(progress, resetCount);
  const paths = summaries.map(({ path }) => path);

  const digests = await local.summaryDigests.load();
  const updates = summaries.filter((summary) => digests[summary.path] !== computeDigest(summary));
  for (const batch of chunk(updates, BATCH_SIZE)) {
    await remote.writeSummaries(batch);
    // A review item that the fold retires loses its digest, and keeps its document until a reset.
    await local.summaryDigests.update((previous) => ({
      ...pick(previous, paths),
      ...Object.fromEntries(batch.map((summary) => [summary.path, computeDigest(summary)])),
    }));
  }
}
