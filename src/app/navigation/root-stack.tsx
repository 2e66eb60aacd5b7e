import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Recovery } from "../../components/shell/Recovery";
import { useSettings } from "../../hooks/use-record";
import Welcome from "../onboarding/welcome";
import { Deferred, type DeferredName } from "./deferred";
import type { RootParams, TabParams } from "./routes";
import { StackScene } from "./stack-scene";
import { Tabs } from "./tabs";

const Stack = createNativeStackNavigator<RootParams>();

const DEFERRED: readonly (readonly [Exclude<DeferredName, keyof TabParams>, title: string])[] = [
  ["Placement", "Placement test"],
  ["Lesson", "Lesson"],
  ["Practice", "Practice"],
  ["Tutor", "Tutor"],
  ["TutorHistory", "Past help"],
  ["CheckWork", "Check my work"],
  ["Paywall", "Premium"],
  ["WeeklyReport", "Weekly report"],
  ["ExamPlan", "Exam plan"],
  ["Settings", "Settings"],
  ["LinkAccount", "Create an account"],
  ["SignIn", "Sign in"],
  ["ForgotPassword", "Forgot password"],
  ["DeleteAccount", "Delete account"],
  ["Privacy", "Privacy"],
  ["Terms", "Terms"],
];

export function RootStack(): ReactElement {
  const { hasStarted } = useSettings();
  return (
    <Stack.Navigator
      initialRouteName={hasStarted ? "Tabs" : "Welcome"}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children, navigation, options }) => (
        <StackScene freezeOnBlur={options.freezeOnBlur}>
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <Recovery
                onRetry={resetErrorBoundary}
                onBack={navigation.canGoBack() ? navigation.goBack : undefined}
              />
            )}
          >
            {children}
          </ErrorBoundary>
        </StackScene>
      )}
    >
      <Stack.Screen name="Tabs" component={Tabs} options={{ freezeOnBlur: true }} />
      <Stack.Screen name="Welcome" component={Welcome} options={{ animation: "fade" }} />
      <Stack.Screen name="Skill" component={Deferred} options={{ freezeOnBlur: true }} />
      {DEFERRED.map(([name, title]) => (
        <Stack.Screen key={name} name={name} component={Deferred} options={{ title }} />
      ))}
    </Stack.Navigator>
  );
}
