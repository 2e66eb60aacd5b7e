import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import type { TutorThread } from "../../domain/models/tutor";
import { useServices } from "../services-context";

/** The threads stored on the device when the screen got focus, newest first. Undefined while loading. */
export function useThreads(): readonly TutorThread[] | undefined {
  const { record } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [threads, setThreads] = useState<readonly TutorThread[]>();

  useFocusEffect(
    useCallback(() => {
      record.loadThreads().then(setThreads, showBoundary);
    }, [record, showBoundary]),
  );

  return threads;
}
