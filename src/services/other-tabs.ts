import type { Device } from "./device";

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const onWriteElsewhere: Device["onWriteElsewhere"] = () => () => undefined;
