import { debounce } from "es-toolkit/function";
import { AccountService } from "./account.service";
import type { Backend } from "./backend";
import type { Billing } from "./billing";
import type { Clock } from "./clock";
import type { Device } from "./device";
import { RecordService } from "./record.service";
import { SessionService } from "./session.service";
import { SyncService } from "./sync.service";
import { scheduleSync } from "./sync/schedule";
import { createToday, type TodayService } from "./today.service";

/** Another tab's writes come in bursts, and are read once each burst is over. */
const BURST_MS = 50;

/** What an entry point hands in. */
export interface Platform {
  readonly device: Device;
  readonly clock: Clock;
  /** Called when the backend is first needed, and again only if it rejects. */
  readonly loadBackend: () => Promise<Backend>;
  /** Left out where no store is connected. */
  readonly billing?: Billing;
}

export interface AppServices
  extends Pick<Platform, "clock" | "billing">, Pick<Device, "newId" | "timezone" | "online"> {
  readonly record: RecordService;
  readonly today: TodayService;
  readonly sync: SyncService;
  readonly account: AccountService;
  /** Opens the record and keeps it current, until the function that it returns is called. */
  start(): () => void;
}

export function createServices({ device, clock, loadBackend, billing }: Platform): AppServices {
  const { newId, timezone, online } = device;
  const record = new RecordService(device, clock);
  const today = createToday(record.snapshot, clock);
  const sessions = new SessionService(record.records, device, clock, loadBackend);
  const sync = new SyncService(record, sessions, online, clock);
  const account = new AccountService(record.records, sessions, sync);

  const start = (): (() => void) => {
    const reopen = debounce(() => void record.open(), BURST_MS);
    const stops = [
      scheduleSync(sync, record.snapshot, device),
      today.followClock(),
      device.onWriteElsewhere(reopen),
      reopen.cancel,
    ];
    void record.open();
    return () => stops.forEach((stop) => stop());
  };
  return { clock, billing, newId, timezone, online, record, today, sync, account, start };
}
