export { default as Progress } from "./progress";
export { default as WeeklyReport } from "./weekly-report";
