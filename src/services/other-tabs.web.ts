import type { Device } from "./device";

export const onWriteElsewhere: Device["onWriteElsewhere"] = (listener) => {
  window.addEventListener("storage", listener);
  return () => window.removeEventListener("storage", listener);
};
