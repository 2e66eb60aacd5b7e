import { randomBytes } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { setHours } from "date-fns/setHours";
import { startOfTomorrow } from "date-fns/startOfTomorrow";
import type { Attempt } from "../../src/domain/models/attempt";
import type { Backend } from "../../src/services/backend";
import { observable } from "../../src/services/observable";
import type { AttemptDraft, RecordSnapshot } from "../../src/services/record.service";
import { createServices, type AppServices } from "../../src/services/services";
import { MemoryStorage } from "./memory-storage";

export interface DeviceOptions {
  readonly storage?: MemoryStorage;
  /** Without one, loading the backend fails. */
  readonly backend?: Backend;
}

/** Simulated clocks start at noon tomorrow, so that no run crosses midnight by accident. */
const BASE_CLOCK_OFFSET_MS = setHours(startOfTomorrow(), 12).getTime() - Date.now();

const subscribeToNothing = () => (): void => undefined;

let nextQuestionSeed = 1;

/** The app's real services on in-memory storage. Nothing syncs until it is told to. */
export class SimulatedDevice {
  readonly storage: MemoryStorage;
  readonly online = observable(true);
  readonly inForeground = observable(true);
  clockOffsetMs = 0;
  services: AppServices;

  constructor(private readonly options: DeviceOptions = {}) {
    this.storage = options.storage ?? new MemoryStorage();
    this.services = this.createServices();
  }

  get snapshot(): RecordSnapshot {
    return this.services.record.snapshot.get();
  }

  /** Discards the services' memory and loads the record from the storage. */
  async launch(): Promise<this> {
    await this.waitUntilIdle();
    this.services = this.createServices();
    await this.services.record.open();
    return this;
  }

  /** Waits for the storage operations that the services do not await. */
  waitUntilIdle(): Promise<void> {
    return setImmediate();
  }

  recordAttempt(fields: Partial<AttemptDraft> = {}): Promise<Attempt> {
    const skillId = fields.skillId ?? "number-operations";
    return this.services.record.recordAttempt({
      questionId: `${skillId}.simulated:${nextQuestionSeed++}`,
      skillId,
      mode: "drill",
      answer: "1",
      correct: true,
      hintsUsed: 0,
      usedSteps: false,
      ms: 5000,
      ...fields,
    });
  }

  async recordAttempts(count: number, fields?: Partial<AttemptDraft>): Promise<Attempt[]> {
    const attempts: Attempt[] = [];
    while (attempts.length < count) attempts.push(await this.recordAttempt(fields));
    return attempts;
  }

  /** Adds existing attempts to the upload queue, as if they had been answered offline. */
  enqueueAttempts(attempts: readonly Attempt[]): Promise<void> {
    return this.services.record.records.current.log.enqueueAttempts(attempts);
  }

  readAttempts(): Promise<Attempt[]> {
    return this.services.record.records.current.log.readAll();
  }

  /** The number of graded attempts in the fold, which is what the screens show. */
  countFoldedAttempts(): number {
    const skills = Object.values(this.snapshot.fold.skills);
    return skills.reduce((count, skill) => count + skill.attempts, 0);
  }

  getPracticeCount(): number {
    return this.services.today.get().usage.practiceCount;
  }

  private createServices(): AppServices {
    const { storage, online, inForeground } = this;
    return createServices({
      device: {
        storage,
        online,
        inForeground,
        onWriteElsewhere: subscribeToNothing,
        newId: () => randomBytes(6).toString("hex"),
        timezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      },
      clock: {
        now: () => Date.now() + BASE_CLOCK_OFFSET_MS + this.clockOffsetMs,
        onJump: subscribeToNothing,
      },
      loadBackend: async () => {
        if (!this.options.backend) throw new Error("options.backend is not set.");
        return this.options.backend;
      },
    });
  }
}

export function launchDevice(options?: DeviceOptions): Promise<SimulatedDevice> {
  return new SimulatedDevice(options).launch();
}
