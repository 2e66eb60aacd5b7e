import { useRef, useState } from "react";
import { MAX_LINE_COUNT } from "../../domain/algebra/work/check-work";
import type { WorkReport } from "../../domain/algebra/work/report";
import type { Markup } from "../../domain/typeset/markup";
import { speakMarkup } from "../../domain/typeset/speech";
import { useMathEntry, type MathEntry } from "../keypad/useMathEntry";
import { announce } from "../ui/announce";
import { describeLine } from "./line-status";
import { gradeLines, useWorkReport } from "./useWorkReport";

export interface WorkEditorOptions {
  readonly problem: string;
  /** The lines of work, without the problem. */
  readonly lines: readonly string[];
  readonly onLinesChange: (lines: readonly string[]) => void;
  /** Called when a submitted line is wrong. */
  readonly onWrongLine?: () => void;
  /** The unsubmitted text to start with, and a callback that persists it. */
  readonly initialEntryText?: string;
  readonly onEntryTextChange?: (text: string) => void;
}

export interface WorkEditor {
  readonly report: WorkReport;
  readonly entry: MathEntry;
  /** The index in `lines` that the field writes to; `lines.length` for a new line. */
  readonly activeIndex: number;
  readonly errorMessage: Markup | undefined;
  readonly isKeypadOpen: boolean;
  readonly setKeypadOpen: (isOpen: boolean) => void;
  readonly handleEntryChange: (text: string) => void;
  readonly submitLines: (texts: readonly string[]) => void;
  /** Starts editing the line at `index`, or stops if it is already selected. */
  readonly toggleSelection: (index: number) => void;
  readonly deleteActiveLine: () => void;
}

/** The first line that needs correction, or else the position after the last line. */
function getDefaultIndex({ lines: [, ...lines] }: WorkReport): number {
  const index = lines.findIndex(({ status }) => status === "wrong" || status === "unreadable");
  return index < 0 ? lines.length : index;
}

function announceResult(report: WorkReport, lineNumber: number): void {
  const line = report.lines[lineNumber];
  if (!line) return;
  const conclusion = report.isFinished ? "Finished." : speakMarkup(line.message ?? "");
  announce(`${describeLine(line, lineNumber)}. ${conclusion}`);
}

export function useWorkEditor(options: WorkEditorOptions): WorkEditor {
  const { problem, lines, onLinesChange, onWrongLine, initialEntryText, onEntryTextChange } =
    options;
  const report = useWorkReport(problem, lines);
  const defaultIndex = getDefaultIndex(report);
  const entry = useMathEntry(lines[defaultIndex] ?? initialEntryText);
  /** The half-typed new line, kept while an earlier line is edited. */
  const newLineText = useRef(initialEntryText ?? "");
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const [errorMessage, setErrorMessage] = useState<Markup>();
  const [isKeypadOpen, setKeypadOpen] = useState(
    defaultIndex === lines.length && !report.isFinished,
  );
  const activeIndex = selectedIndex ?? defaultIndex;

  const handleEntryChange = (text: string): void => {
    setErrorMessage(undefined);
    if (activeIndex < lines.length) return;
    newLineText.current = text;
    onEntryTextChange?.(text);
  };

  const commitLines = (nextLines: readonly string[], nextReport: WorkReport): void => {
    const nextIndex = getDefaultIndex(nextReport);
    handleEntryChange("");
    setSelectedIndex(undefined);
    entry.setText(nextLines[nextIndex] ?? newLineText.current);
    // The explanation or the result needs the keypad's space.
    if (nextIndex < nextLines.length || nextReport.isFinished) setKeypadOpen(false);
    onLinesChange(nextLines);
  };

  const submitLines = (texts: readonly string[]): void => {
    const nextLines = [...lines.slice(0, activeIndex), ...texts, ...lines.slice(activeIndex + 1)];
    if (nextLines.length > MAX_LINE_COUNT) {
      return setErrorMessage(`That is too long. Use at most ${MAX_LINE_COUNT} lines.`);
    }
    const nextReport = gradeLines(problem, nextLines);
    const submitted = nextReport.lines[activeIndex + 1];
    if (texts.length === 1 && submitted?.status === "unreadable") {
      return setErrorMessage(submitted.message);
    }
    commitLines(nextLines, nextReport);
    announceResult(nextReport, nextReport.firstWrongIndex ?? activeIndex + texts.length);
    if (nextReport.lines.some(({ status }) => status === "wrong")) onWrongLine?.();
  };

  const toggleSelection = (index: number): void => {
    const nextIndex = index === selectedIndex ? defaultIndex : index;
    if (nextIndex !== activeIndex) entry.setText(lines[nextIndex] ?? newLineText.current);
    setSelectedIndex(nextIndex === defaultIndex ? undefined : nextIndex);
    setErrorMessage(undefined);
    setKeypadOpen(true);
  };

  const deleteActiveLine = (): void => {
    const nextLines = lines.filter((_, index) => index !== activeIndex);
    setKeypadOpen(true);
    commitLines(nextLines, gradeLines(problem, nextLines));
    announce(`Line ${activeIndex + 1} deleted.`);
  };

  return {
    report,
    entry,
    activeIndex,
    errorMessage,
    isKeypadOpen,
    setKeypadOpen,
    handleEntryChange,
    submitLines,
    toggleSelection,
    deleteActiveLine,
  };
}
