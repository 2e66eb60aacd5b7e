import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ChapterId, SkillId } from "../../domain/models/course";

export type PracticeParams =
  | { set: "drill" | "timed"; skillId: SkillId; count?: number }
  | { set: "test"; chapterId: ChapterId }
  | { set: "mistake"; mistakeId: string; count?: number }
  | { set: "review" | "mixed" | "gap" | "exam"; count?: number };

export type TabParams = {
  Home: undefined;
  Course: undefined;
  Progress: undefined;
};

export type RootParams = {
  Welcome: undefined;
  Placement: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Skill: { skillId: SkillId };
  Lesson: { skillId: SkillId };
  Practice: PracticeParams;
  /** `work` holds the learner's lines, one to a line of text. */
  Tutor: { questionId?: string; answer?: string; work?: string; threadId?: string } | undefined;
  TutorHistory: undefined;
  CheckWork: { problem?: string } | undefined;
  Paywall: undefined;
  WeeklyReport: { weekStart?: string } | undefined;
  ExamPlan: undefined;
  Settings: undefined;
  LinkAccount: undefined;
  SignIn: undefined;
  ForgotPassword: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  Terms: undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<"Tabs">
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged to type useNavigation
    interface RootParamList extends RootParams {}
  }
}
