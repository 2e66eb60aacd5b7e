import type { Tone } from "../../constants/theme";
import { isMistakeId, MISTAKES } from "../../domain/algebra/mistakes/catalog";
import { TEST_SIZES } from "../../domain/learning/scores";
import type { SetRequest } from "../../domain/learning/set-plan";
import { FREE } from "../../domain/learning/tier";
import { skillOutline } from "../../domain/models/outline";
import { chapterTitle } from "../course/wording";
import type { Limit } from "./PremiumSheet";

export const LIMITS: Readonly<Record<"daily" | "sample" | "exam" | "targeted", Limit>> = {
  daily: {
    title: "Daily limit reached",
    message: `You've answered today's ${FREE.practicePerDay} free questions. More arrive at midnight, and lessons and Check my work stay open.`,
    offer: "Premium has unlimited practice and tutor asks.",
    declineLabel: "Come back tomorrow",
  },
  sample: {
    title: "The full test is in Premium",
    message: "You've answered this chapter's free sample question.",
    offer: `Premium gives you all ${TEST_SIZES.chapter} questions, a score and results by skill.`,
    declineLabel: "Not now",
  },
  targeted: {
    title: "Targeted sets are in Premium",
    message: "You can still drill any skill from the course.",
    offer: "Premium builds sets from your weakest skills and your recurring mistakes.",
    declineLabel: "Not now",
  },
  exam: {
    title: "Practice exams are in Premium",
    message: "Your exam plan, lessons and daily practice stay free.",
    offer: `Premium adds a ${TEST_SIZES.exam}-question exam with results by skill.`,
    declineLabel: "Not now",
  },
};

export function getSetHeading(request: SetRequest): { label: string; title: string; tone?: Tone } {
  switch (request.set) {
    case "drill":
    case "timed": {
      const { title, chapterId } = skillOutline(request.skillId);
      return { label: request.set === "drill" ? "Drill" : "Timed fluency", title, tone: chapterId };
    }
    case "test":
    case "sample":
      return {
        label: `Chapter ${request.chapterId} test`,
        title: chapterTitle(request.chapterId),
        tone: request.chapterId,
      };
    case "review":
      return { label: "Review", title: "Smart Review" };
    case "mixed":
      return { label: "Mixed set", title: "Mixed practice" };
    case "gap":
      return { label: "Close the gap", title: "Your weakest skills" };
    case "mistake":
      return {
        label: "Fix a mistake",
        title: isMistakeId(request.mistakeId) ? MISTAKES[request.mistakeId].title : "Practice",
      };
    case "exam":
      return { label: "Exam", title: "Practice exam" };
  }
}
