import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { getRandomValues } from "expo-crypto";
import { AppState } from "react-native";
import type { Device } from "./device";
import { observable } from "./observable";
import { onWriteElsewhere } from "./other-tabs";

const ID_ALPHABET = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz";
/** About 71 bits: unique within one learner's record, at a third of the length of a UUID. */
const ID_LENGTH = 12;

function newId(): string {
  const bytes = getRandomValues(new Uint8Array(ID_LENGTH));
  return Array.from(bytes, (byte) => ID_ALPHABET[byte % ID_ALPHABET.length]).join("");
}

export function createDevice(): Device {
  const online = observable(true);
  // Left on, the reachability check polls an address of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => online.set(isConnected !== false));

  const inForeground = observable(true);
  AppState.addEventListener("change", (state) => inForeground.set(state !== "background"));

  return {
    storage: AsyncStorage,
    online,
    inForeground,
    onWriteElsewhere,
    newId,
    timezone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
