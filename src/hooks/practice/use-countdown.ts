import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";

const POLL_INTERVAL_MS = 100;

interface CountdownHandlers {
  readonly onSecond: (secondsLeft: number) => void;
  /** The app left the foreground, and the countdown has stopped. */
  readonly onInterrupt: () => void;
}

/** Counts down from the value that `seconds` has on mount. */
export function useCountdown(seconds: number, { onSecond, onInterrupt }: CountdownHandlers): void {
  const [initialSeconds] = useState(seconds);
  const reportSecond = useEffectEvent(onSecond);
  const reportInterrupt = useEffectEvent(onInterrupt);

  useEffect(() => {
    // Measured against a deadline, because a busy phone fires timers late.
    const deadline = performance.now() + initialSeconds * 1000;
    let reportedSeconds = initialSeconds;
    const interval = setInterval(() => {
      const secondsLeft = Math.max(0, Math.ceil((deadline - performance.now()) / 1000));
      if (secondsLeft < reportedSeconds) reportSecond(secondsLeft);
      reportedSeconds = secondsLeft;
    }, POLL_INTERVAL_MS);

    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") return;
      clearInterval(interval);
      reportInterrupt();
    });
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [initialSeconds]);
}
