import { describeSync, type SyncStatus } from "../../services/sync/status";
import { useServices } from "../services-context";
import { useObservable } from "../use-observable";
import { useOnline } from "../use-online";
import { useRecordField } from "../use-record";

export function useSyncStatus(): SyncStatus {
  return describeSync({
    activity: useObservable(useServices().sync.activity),
    isOnline: useOnline(),
    pendingCount: useRecordField("pendingCount"),
    rejectedCount: useRecordField("rejectedCount"),
    isStorageFull: useRecordField("isStorageFull"),
  });
}
