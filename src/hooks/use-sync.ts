import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { SYNC_START_DELAY_MS } from "../services/sync/schedule";
import { useServices } from "./services-context";

/** Picks up other devices' work when the screen comes into view, at most once a minute. */
export function useSyncOnFocus(): void {
  const { sync } = useServices();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => void sync.runIfStale(), SYNC_START_DELAY_MS);
      return () => clearTimeout(timer);
    }, [sync]),
  );
}
