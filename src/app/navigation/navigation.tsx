import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import type { ReactElement } from "react";
import Toast from "react-native-toast-message";
import { OfflineFrame } from "../../components/shell/OfflineFrame";
import { useTheme } from "../../components/ui/theme";
import { useRecordNotices } from "../../hooks/use-notices";
import { useOnline } from "../../hooks/use-online";
import { useScreenPreload } from "./deferred";
import { LINKING } from "./linking";
import { RootStack } from "./root-stack";

const NOTICE_MS = 10_000;

function showNotice({ title, message }: { title: string; message: string }): void {
  Toast.show({ type: "error", text1: title, text2: message, visibilityTime: NOTICE_MS });
}

function useNavigationTheme(): Theme {
  const { dark, colors } = useTheme();
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.ink,
      border: colors.line,
      notification: colors.danger,
    },
  };
}

export function Navigation(): ReactElement {
  const theme = useNavigationTheme();
  const online = useOnline();
  useRecordNotices(showNotice);
  useScreenPreload();

  return (
    <OfflineFrame offline={!online}>
      <NavigationContainer
        theme={theme}
        linking={LINKING}
        documentTitle={{
          formatter: (options, route) => `${options?.title ?? route?.name} · Like Terms`,
        }}
      >
        <RootStack />
      </NavigationContainer>
    </OfflineFrame>
  );
}
