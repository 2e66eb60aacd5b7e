import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ParamsOf } from "./params";

export type PracticeParams = ParamsOf<"Practice">;

export type TabParams = {
  Home: undefined;
  Course: undefined;
  Progress: undefined;
};

export type RootParams = {
  Welcome: undefined;
  Placement: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Skill: ParamsOf<"Skill">;
  Lesson: ParamsOf<"Lesson">;
  Practice: PracticeParams;
  Tutor: ParamsOf<"Tutor">;
  TutorHistory: undefined;
  CheckWork: ParamsOf<"CheckWork">;
  Paywall: undefined;
  WeeklyReport: ParamsOf<"WeeklyReport">;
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
