import type { Tone } from "../../constants/theme";
import { answersToMaster } from "../../domain/learning/mastery";
import type { ChapterId } from "../../domain/models/course";
import { CHAPTERS } from "../../domain/models/outline";
import type { SkillProgress, SkillState } from "../../domain/models/progress";
import type { IconName } from "../ui/Icon";

interface StateLook {
  readonly label: string;
  readonly icon: IconName;
  readonly tone: Tone;
}

export const SKILL_STATES: Readonly<Record<SkillState, StateLook>> = {
  locked: { label: "Locked", icon: "lock", tone: "neutral" },
  new: { label: "New", icon: "play", tone: "info" },
  learning: { label: "Learning", icon: "trending-up", tone: "warning" },
  placed: { label: "Placed", icon: "flag", tone: "accent" },
  mastered: { label: "Mastered", icon: "award", tone: "accent" },
};

export function chapterTitle(chapterId: ChapterId): string {
  return CHAPTERS[chapterId - 1]?.title ?? "";
}

export function chapterLabel(chapterId: ChapterId): string {
  return `Chapter ${chapterId} · ${chapterTitle(chapterId)}`;
}

/** How far a skill is from Mastered, in right answers: the bar itself never reaches 100. */
export function describeMasteryGoal(skill: SkillProgress): string {
  if (skill.state === "mastered") return "You have this one. A drill now and then keeps it fresh.";
  const count = answersToMaster(skill);
  const answers = count === 1 ? "1 right answer" : `${count} right answers in a row`;
  if (skill.state === "placed") return `You placed out of this. ${answers} will confirm it.`;
  if (skill.everPassed) return `This one slipped. ${answers} will bring it back.`;
  return `${answers}, without help, will master it.`;
}
