import { observable } from "../observable";
import { scheduleSync } from "./schedule";

let sync, record, device, stopSchedule;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, "random").mockReturnValue(0);
  sync = { activity: observable("idle"), run: jest.fn(), upload: jest.fn() };
  record = observable({ status: "ready", pendingCount: 0, isStorageCorrupt: false, usage: [] });
  device = { online: observable(true), inForeground: observable(true) };
  stopSchedule = scheduleSync(sync, record, device);
  jest.runAllTimers();
});

afterEach(() => {
  stopSchedule();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

const addAnswer = () =>
  record.set({ ...record.get(), pendingCount: record.get().pendingCount + 1 });

function finishSync(activity) {
  sync.activity.set("running");
  sync.activity.set(activity);
}

function measureNextDelay() {
  const startedAt = Date.now();
  jest.advanceTimersToNextTimer();
  return Date.now() - startedAt;
}

test("a launch runs one full sync", () => {
  expect(sync.run).toHaveBeenCalledTimes(1);
});

test("answers in quick succession share one upload", () => {
  addAnswer();
  addAnswer();
  jest.runAllTimers();
  expect(sync.upload).toHaveBeenCalledTimes(1);
});

test.each(["online", "inForeground"])("a full sync runs when %s becomes true", (name) => {
  device[name].set(false);
  sync.run.mockClear();
  device[name].set(true);
  expect(sync.run).toHaveBeenCalledTimes(1);
});

test("moving to the background uploads immediately", () => {
  device.inForeground.set(false);
  expect(sync.upload).toHaveBeenCalledTimes(1);
});

test("moving to the background in the middle of a set syncs the practice count", () => {
  record.set({ ...record.get(), usage: [{ practiceCount: 7, syncedCount: 0 }] });
  sync.run.mockClear();
  device.inForeground.set(false);
  expect(sync.run).toHaveBeenCalledTimes(1);
});

test("corruption triggers a full sync even when an upload is scheduled", () => {
  addAnswer();
  record.set({ ...record.get(), isStorageCorrupt: true });
  jest.runAllTimers();
  expect(sync.run).toHaveBeenCalledTimes(2);
});

test("the back-off doubles from 4 seconds up to 5 minutes", () => {
  const delays = Array.from({ length: 9 }, () => {
    finishSync("failed");
    return measureNextDelay() / 1000;
  });
  expect(delays).toEqual([4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test("an answer does not shorten a back-off", () => {
  finishSync("failed");
  addAnswer();
  expect(measureNextDelay()).toBe(4000);
});

test("a successful sync ends the back-off", () => {
  finishSync("failed");
  finishSync("idle");
  addAnswer();
  expect(measureNextDelay()).toBe(2000);
});
