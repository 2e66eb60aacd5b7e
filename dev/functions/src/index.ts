import { initializeApp } from "firebase-admin/app";

// These hand out Premium and accounts to anyone who asks.
if (process.env.FUNCTIONS_EMULATOR !== "true") {
  throw new Error("The dev functions run only in the emulator.");
}

initializeApp();

export { devSeedLearner } from "./seed-learner";
export { devStore } from "./store";
