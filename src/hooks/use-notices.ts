import { useEffect } from "react";
import { useServices } from "./services-context";
import { useRecordField } from "./use-record";

interface Notice {
  readonly title: string;
  readonly message: string;
}

const STORAGE_FULL: Notice = {
  title: "This device is out of space",
  message: "Free some up. Until then, new answers are kept only once they are saved online.",
};

const STORAGE_CORRUPT: Notice = {
  title: "Some saved work was damaged",
  message: "Everything that was saved online comes back when you are connected.",
};

const SIGNED_OUT: Notice = {
  title: "Sign in again in Settings",
  message: "Until then, new work is saved only on this device.",
};

export function useStorageNotice(): Notice | undefined {
  const isFull = useRecordField("isStorageFull");
  const isCorrupt = useRecordField("isStorageCorrupt");
  if (isFull) return STORAGE_FULL;
  return isCorrupt ? STORAGE_CORRUPT : undefined;
}

/** Calls `showNotice` on each storage failure, and once a launch if the Auth session has expired. */
export function useRecordNotices(showNotice: (notice: Notice) => void): void {
  const { activity } = useServices().sync;
  const storageNotice = useStorageNotice();

  useEffect(() => {
    if (storageNotice) showNotice(storageNotice);
  }, [storageNotice, showNotice]);

  useEffect(() => {
    const unsubscribe = activity.subscribe(() => {
      if (activity.get() !== "signed-out") return;
      showNotice(SIGNED_OUT);
      unsubscribe();
    });
    return unsubscribe;
  }, [activity, showNotice]);
}
