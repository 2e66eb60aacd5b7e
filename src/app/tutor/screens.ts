export { default as Tutor } from "./tutor";
export { default as TutorHistory } from "./tutor-history";
