import { useEffect } from "react";
import { useRecordField } from "./use-record";

interface Notice {
  readonly title: string;
  readonly message: string;
}

const STORAGE_FULL: Notice = {
  title: "This device is out of space",
  message: "Free some up. Until then, new answers are kept only once they are saved online.",
};

const STORAGE_DAMAGED: Notice = {
  title: "Some saved work was damaged",
  message: "Everything that was saved online comes back when you are connected.",
};

export function useStorageNotice(): Notice | undefined {
  const full = useRecordField("storageFull");
  const damaged = useRecordField("storageDamaged");
  if (full) return STORAGE_FULL;
  return damaged ? STORAGE_DAMAGED : undefined;
}

/** Tells the learner of trouble with the device's storage as it happens, on any screen. */
export function useRecordNotices(show: (notice: Notice) => void): void {
  const notice = useStorageNotice();
  useEffect(() => {
    if (notice) show(notice);
  }, [notice, show]);
}
