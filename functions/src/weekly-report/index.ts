import { getFirestore } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { onSchedule } from "firebase-functions/scheduler";
import { finishDeletions } from "../delete-learner";
import { visitDueLearners } from "./due-learners";
import { writeReports } from "./write-reports";

/** Hourly, because Monday begins at a different moment in each zone. */
export const weeklyReport = onSchedule(
  { schedule: "0 * * * *", timeoutSeconds: 1800, memory: "1GiB" },
  async () => {
    const now = Date.now();
    await finishDeletions(now).catch((error: unknown) => logger.error("Deletions failed", error));
    logger.info("Weekly reports", await visitDueLearners(getFirestore(), now, writeReports));
  },
);
