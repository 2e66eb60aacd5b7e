import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { hasValidParams } from "./params";
import type { RootParams } from "./routes";

export const LINKING: LinkingOptions<RootParams> = {
  prefixes: ["liketerms://"],
  config: {
    // Puts the tabs under any linked screen, so that Back always has somewhere to go.
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: { Home: "", Course: "course", Progress: "progress" } },
      Welcome: "welcome",
      Placement: "placement",
      Skill: "skill/:skillId",
      Lesson: "lesson/:skillId",
      Practice: { path: "practice/:set", parse: { chapterId: Number, count: Number } },
      Tutor: "tutor",
      TutorHistory: "tutor/history",
      CheckWork: "check-work",
      Paywall: "premium",
      WeeklyReport: "report",
      ExamPlan: "exam-plan",
      Settings: "settings",
      LinkAccount: "link-account",
      SignIn: "sign-in",
      ForgotPassword: "forgot-password",
      DeleteAccount: "delete-account",
      Privacy: "privacy",
      Terms: "terms",
    },
  },
  /** A link that names no screen, or an unknown skill or set, opens Home. */
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    return state?.routes.every(hasValidParams) ? state : undefined;
  },
};
