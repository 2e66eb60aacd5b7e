import { getFirestore } from "firebase-admin/firestore";
import { HttpsError, onCall } from "firebase-functions/https";
import * as v from "valibot";
import { tutorRequestSchema, type TutorResponse } from "../../../src/domain/models/tutor";
import { handleAsk } from "./handle-ask";
import { readModelConfig } from "./model-client";

/** Longer than the model's timeout, so that a slow model is declined and does not crash the call. */
const TIMEOUT_SECONDS = 60;

export const askTutor = onCall(
  { timeoutSeconds: TIMEOUT_SECONDS, memory: "512MiB" },
  async ({ auth, data }): Promise<TutorResponse> => {
    if (!auth) throw new HttpsError("unauthenticated", "askTutor requires an authenticated user.");
    const request = v.safeParse(tutorRequestSchema, data);
    if (!request.success) {
      const field = v.getDotPath(request.issues[0]) ?? "data";
      throw new HttpsError(
        "invalid-argument",
        `Request field "${field}" is missing, too long or malformed.`,
      );
    }
    return handleAsk({
      db: getFirestore(),
      uid: auth.uid,
      request: request.output,
      now: Date.now(),
      model: readModelConfig(process.env),
    });
  },
);
