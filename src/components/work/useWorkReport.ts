import memoizeOne from "memoize-one";
import { useDeferredValue, useEffect, useMemo } from "react";
import { checkWork } from "../../domain/algebra/work/check-work";
import type { WorkReport } from "../../domain/algebra/work/report";
import { speakMarkup } from "../../domain/typeset/speech";
import { announce } from "../ui/announce";

/** The status of each line. Memoized, so that a submission and its render share one check. */
export const gradeLines = memoizeOne((problem: string, lines: readonly string[]): WorkReport =>
  checkWork([problem, ...lines], { explainsFaults: false }),
);

/** When `lines` changes, a wrong line is marked at once and diagnosed in a deferred render. */
export function useWorkReport(problem: string, lines: readonly string[]): WorkReport {
  const gradedReport = gradeLines(problem, lines);
  const wrongIndex = gradedReport.lines.findIndex(({ status }) => status === "wrong");
  const isDiagnosed = useDeferredValue(lines) === lines && wrongIndex >= 0;
  const diagnosedReport = useMemo(
    () => (isDiagnosed ? checkWork([problem, ...lines]) : undefined),
    [isDiagnosed, problem, lines],
  );
  const explanation = diagnosedReport?.lines[wrongIndex]?.message;

  useEffect(() => {
    if (explanation) announce(speakMarkup(explanation));
  }, [explanation]);

  return diagnosedReport ?? gradedReport;
}
