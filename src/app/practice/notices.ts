import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import Toast from "react-native-toast-message";

function showSavedNotice(): void {
  Toast.show({
    type: "success",
    text1: "Your test is saved",
    text2: "Open it again to pick up where you left off.",
  });
}

/** While `isInProgress`, leaving by any back button or gesture shows that the test can be resumed. */
export function useSavedNotice(isInProgress: boolean): void {
  const navigation = useNavigation();
  useEffect(
    () => (isInProgress ? navigation.addListener("beforeRemove", showSavedNotice) : undefined),
    [isInProgress, navigation],
  );
}

/** Announces the daily limit during the last answer's feedback. The limit sheet replaces it. */
export function useLimitNotice(isLimitReached: boolean): void {
  useEffect(() => {
    if (!isLimitReached) return undefined;
    Toast.show({ type: "info", text1: "That was today's last free question" });
    return () => Toast.hide();
  }, [isLimitReached]);
}
