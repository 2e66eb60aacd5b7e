export { default as ExamPlan } from "./exam-plan";
