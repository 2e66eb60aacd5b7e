import { formatCount } from "../../domain/words";
import type { SyncActivity } from "../sync.service";

interface Facts {
  readonly activity: SyncActivity;
  readonly online: boolean;
  readonly waiting: number;
  readonly refused: number;
}

export interface SyncStatus {
  readonly headline: string;
  readonly detail: string;
  readonly allWell: boolean;
  readonly canRetry: boolean;
}

function detailOf({ activity, online, waiting, refused }: Facts): string {
  if (activity === "signed-out") return "Sign in again to save new work online.";
  if (!online) return "Your work is safe on this device until you're back online.";
  if (activity === "failed") return "We can't reach the server. Your work is safe on this device.";
  if (waiting > 0) return "Saving now.";
  if (refused > 0) return "The server turned this down. We'll try again when you reopen the app.";
  return "Your work is on this device and online.";
}

export function describeSync(facts: Facts): SyncStatus {
  const { activity, online, waiting, refused } = facts;
  const unsaved = waiting + refused;
  return {
    headline: unsaved > 0 ? `${formatCount(unsaved, "answer")} waiting` : "Saved",
    detail: detailOf(facts),
    allWell: unsaved === 0 && online && (activity === "idle" || activity === "running"),
    canRetry: online && activity === "failed",
  };
}
