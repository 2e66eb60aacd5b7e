import AsyncStorage from "@react-native-async-storage/async-storage";
import { addDays } from "date-fns/addDays";
import type { Clock } from "../../src/services/clock";
import { deviceClock } from "../../src/services/clock.service";
import { observable, type Writable } from "../../src/services/observable";

const KEY = "dev-tools/days-ahead";

export interface DevClock extends Clock {
  readonly daysAhead: Writable<number>;
}

/** The device's clock, moved by whole days. The move survives a reload; the server's clock stays. */
export function createDevClock(): DevClock {
  const daysAhead = observable(0);
  void AsyncStorage.getItem(KEY).then((stored) => daysAhead.set(Number(stored) || 0));
  daysAhead.subscribe(() => void AsyncStorage.setItem(KEY, String(daysAhead.get())));
  return {
    daysAhead,
    now: () => addDays(deviceClock.now(), daysAhead.get()).getTime(),
    onJump(listener) {
      const stops = [daysAhead.subscribe(listener), deviceClock.onJump(listener)];
      return () => stops.forEach((stop) => stop());
    },
  };
}
