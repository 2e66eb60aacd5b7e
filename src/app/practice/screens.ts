export { default as Practice } from "./practice";
