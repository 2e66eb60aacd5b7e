import Constants from "expo-constants";
import { Platform } from "react-native";
import { connectFirebase } from "../../src/firebase/connect";
import type { Backend } from "../../src/services/backend";
import { getEmulatorSettings } from "./emulators";

/** The emulators run on the computer that served the bundle, which a phone knows by its address. */
function bundleHost(): string {
  if (Platform.OS === "web") return window.location.hostname;
  return Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
}

export function connectEmulators(): Backend {
  return connectFirebase(getEmulatorSettings(bundleHost()));
}
