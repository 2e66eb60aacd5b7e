import { AppState } from "react-native";
import type { Clock } from "./clock";

export const deviceClock: Clock = {
  now: () => Date.now(),
  // Timers sleep in the background, which is also where the date or the zone gets changed.
  onJump(listener) {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
  },
};
