import { initializeApp } from "firebase-admin/app";

initializeApp();

export { askTutor } from "./ask-tutor";
export { deleteLearner } from "./delete-learner";
export { weeklyReport } from "./weekly-report";
