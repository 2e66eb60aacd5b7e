export { default as CheckWork } from "./check-work";
