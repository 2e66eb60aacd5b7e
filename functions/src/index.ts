import { initializeApp } from "firebase-admin/app";

initializeApp();

export { deleteLearner } from "./delete-learner";
export { weeklyReport } from "./weekly-report";
