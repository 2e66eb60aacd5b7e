import { useEffect, useState } from "react";
import type { Schema } from "../services/storage/json-store";
import { useServices } from "./services-context";

interface Draft<T> {
  /** False until the stored value has been read. */
  readonly loaded: boolean;
  readonly value: T | undefined;
  readonly save: (value: T) => void;
  readonly clear: () => void;
}

/** State that survives leaving the screen and a reload. Declare `schema` outside the component. */
export function useDraft<T>(name: string, schema: Schema<T>): Draft<T> {
  const { record } = useServices();
  const [state, setState] = useState<{ name: string; value: T | undefined }>();

  useEffect(() => {
    let isActive = true;
    const handleRead = (value?: T): void => {
      // A value saved during the read takes precedence.
      if (isActive) setState((current) => (current?.name === name ? current : { name, value }));
    };
    record.drafts.read(name, schema).then(handleRead, () => handleRead());
    return () => {
      isActive = false;
    };
  }, [record, name, schema]);

  const save = (value: T): void => {
    setState({ name, value });
    void record.drafts.write(name, value);
  };
  const clear = (): void => {
    setState({ name, value: undefined });
    // If the removal fails, the only effect is that the draft is restored later.
    record.drafts.remove([name]).catch(() => undefined);
  };
  const loaded = state?.name === name;
  return { loaded, value: loaded ? state.value : undefined, save, clear };
}
