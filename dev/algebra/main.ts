import { createInterface } from "node:readline";
import { check, type CheckRequest } from "./check";
import { questions, type QuestionsRequest } from "./questions";
import { handleSolveRequest, type SolveRequest } from "./solve";
import { handleWorkRequest, type WorkRequest } from "./work";

type Request =
  | ({ task: "check" } & CheckRequest)
  | ({ task: "solve" } & SolveRequest)
  | ({ task: "work" } & WorkRequest)
  | ({ task: "questions" } & QuestionsRequest);

function answer(request: Request): object {
  switch (request.task) {
    case "check":
      return check(request);
    case "solve":
      return handleSolveRequest(request);
    case "work":
      return handleWorkRequest(request);
    case "questions":
      return questions(request);
    default:
      throw new Error("The task must be check, solve, work or questions.");
  }
}

/** A bad line gets a reply too, so that replies stay in step with requests. */
function replyTo(line: string): object {
  try {
    return answer(JSON.parse(line) as Request);
  } catch (error) {
    process.exitCode = 1;
    console.error(line.slice(0, 200), error);
    return { error: String(error) };
  }
}

createInterface({ input: process.stdin }).on("line", (line) => {
  if (!line.trim()) return;
  const started = performance.now();
  const reply = replyTo(line.trim());
  console.log(JSON.stringify({ ...reply, ms: performance.now() - started }));
});
