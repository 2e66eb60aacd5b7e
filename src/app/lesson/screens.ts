export { default as Lesson } from "./lesson";
