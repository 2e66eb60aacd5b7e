import { useEffect, useState } from "react";
import type { Schema } from "../services/record/folder";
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
  const [held, setHeld] = useState<{ name: string; value: T | undefined }>();

  useEffect(() => {
    let wanted = true;
    const show = (value?: T): void => {
      // What was saved while the read was under way is newer.
      if (wanted) setHeld((newer) => (newer?.name === name ? newer : { name, value }));
    };
    record.drafts.read(name, schema).then(show, () => show());
    return () => {
      wanted = false;
    };
  }, [record, name, schema]);

  const save = (value: T): void => {
    setHeld({ name, value });
    void record.drafts.write(name, value);
  };
  const clear = (): void => {
    setHeld({ name, value: undefined });
    // A draft that cannot be removed only comes back.
    record.drafts.remove([name]).catch(() => undefined);
  };
  const loaded = held?.name === name;
  return { loaded, value: loaded ? held.value : undefined, save, clear };
}
