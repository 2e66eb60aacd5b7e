import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Recovery } from "../../components/shell/Recovery";
import { TabIcon } from "../../components/shell/TabIcon";
import type { IconName } from "../../components/ui/Icon";
import { useCappedTheme } from "../../components/ui/theme";
import { useSettings } from "../../hooks/use-record";
import Home from "../home/home";
import { Deferred, useScreenPreload } from "./deferred";
import type { ScreenProps, TabParams } from "./routes";
import { TabScene } from "./tab-scene";

const Tab = createBottomTabNavigator<TabParams>();

const HEIGHT_WITHOUT_LABEL = 47;

function getTabOptions(icon: IconName): BottomTabNavigationOptions {
  return { tabBarIcon: ({ focused }) => <TabIcon icon={icon} focused={focused} /> };
}

export function Tabs({ navigation }: ScreenProps<"Tabs">): ReactElement | null {
  const { colors, type } = useCappedTheme();
  const { bottom } = useSafeAreaInsets();
  const { hasStarted } = useSettings();
  const focused = useIsFocused();
  const areScreensLoaded = useScreenPreload();
  const { fontSize, lineHeight } = type.label;

  useEffect(() => {
    if (focused && !hasStarted) navigation.replace("Welcome");
  }, [focused, hasStarted, navigation]);

  if (!hasStarted) return null;
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        // The other tabs mount in the background, so that a first visit only has to show them.
        lazy: !areScreensLoaded,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: {
          fontFamily: "System",
          fontSize,
          lineHeight,
          fontWeight: "700",
          marginTop: 2,
        },
        tabBarStyle: { height: HEIGHT_WITHOUT_LABEL + lineHeight + bottom, paddingTop: 3 },
      }}
      screenLayout={({ children }) => (
        <TabScene>
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => <Recovery onRetry={resetErrorBoundary} />}
          >
            {children}
          </ErrorBoundary>
        </TabScene>
      )}
    >
      <Tab.Screen name="Home" component={Home} options={getTabOptions("home")} />
      <Tab.Screen name="Course" component={Deferred} options={getTabOptions("book-open")} />
      <Tab.Screen name="Progress" component={Deferred} options={getTabOptions("bar-chart-2")} />
    </Tab.Navigator>
  );
}
