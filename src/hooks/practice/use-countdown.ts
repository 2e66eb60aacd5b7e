import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from "react";
import { AppState } from "react-native";

const CHECK_EVERY_MS = 100;

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

function isAway(): boolean {
  return AppState.currentState === "background" || AppState.currentState === "inactive";
}

/** Counts down from its first `seconds` and reports each new second. It pauses in the background. */
export function useCountdown(seconds: number, onSecond: (secondsLeft: number) => void): void {
  const away = useSyncExternalStore(watchAppState, isAway);
  const left = useRef(seconds);
  const report = useEffectEvent(onSecond);

  useEffect(() => {
    if (away) return undefined;
    // Measured against a deadline, because a busy phone fires timers late.
    const deadline = performance.now() / 1000 + left.current;
    const timer = setInterval(() => {
      const shown = Math.ceil(left.current);
      left.current = Math.max(0, deadline - performance.now() / 1000);
      if (Math.ceil(left.current) < shown) report(Math.ceil(left.current));
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [away]);
}
