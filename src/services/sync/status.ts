import { formatCount } from "../../domain/words";
import type { SyncActivity } from "../sync.service";

interface SyncState {
  readonly activity: SyncActivity;
  readonly isOnline: boolean;
  readonly pendingCount: number;
  readonly rejectedCount: number;
  readonly isStorageFull: boolean;
}

export interface SyncStatus {
  readonly headline: string;
  readonly detail: string;
  readonly isSynced: boolean;
  readonly canRetry: boolean;
}

function getDetail(state: SyncState): string {
  const advice = state.isStorageFull
    ? "Keep the app open until your work is saved."
    : "Your work is safe on this device.";
  if (state.activity === "signed-out") return "Sign in again to save new work online.";
  if (!state.isOnline) return `You're offline. ${advice}`;
  if (state.activity === "failed") return `We can't reach the server. ${advice}`;
  if (state.pendingCount > 0) return "Saving now.";
  if (state.rejectedCount > 0) {
    return "The server turned this down. We'll try again when you reopen the app.";
  }
  return state.isStorageFull ? "Your work is online." : "Your work is on this device and online.";
}

export function describeSync(state: SyncState): SyncStatus {
  const { activity, isOnline, pendingCount, rejectedCount } = state;
  const unsavedCount = pendingCount + rejectedCount;
  return {
    headline: unsavedCount > 0 ? `${formatCount(unsavedCount, "answer")} waiting` : "Saved",
    detail: getDetail(state),
    isSynced: unsavedCount === 0 && isOnline && (activity === "idle" || activity === "running"),
    canRetry: isOnline && activity === "failed",
  };
}
