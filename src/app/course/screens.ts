export { default as Course } from "./course";
export { default as Skill } from "./skill";
