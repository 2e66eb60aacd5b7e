import escapeHtml from "escape-html";
import { LIGHT } from "../../constants/theme";
import {
  formatMasteryChange,
  formatPercent,
  formatReportSummary,
  getSkillTitles,
  formatWeekRange,
} from "../../domain/learning/wording";
import { formatCount } from "../../domain/words";
import type { SkillId } from "../../domain/models/course";
import type { DayKey } from "../../domain/models/day";
import { skillOutline } from "../../domain/models/outline";
import type { ReportRow, WeeklyReport } from "../../domain/models/report";

const { ink, muted, line, accent, accentTint } = LIGHT.colors;

const STYLE = `
  @page { margin: 40px 0; }
  html { color-scheme: only light; background: white; }
  body { margin: 0; padding: 0 40px; font: 12px/1.4 -apple-system, Roboto, Arial, sans-serif; color: ${ink}; }
  header { margin-bottom: 24px; text-align: center; }
  header p { margin: 4px; }
  h1 { margin: 0; font-size: 24px; color: ${accent}; }
  h2 { margin: 20px 0 4px; font-size: 14px; }
  ul { margin: 0; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 5px 10px; border: 1px solid ${line}; text-align: right; }
  th { background: ${accentTint}; -webkit-print-color-adjust: exact; }
  th:first-child, td:first-child { text-align: left; }
  footer { margin-top: 24px; font-size: 11px; color: ${muted}; }
`;

const HEADINGS = ["Skill", "Questions", "Correct", "Mastery", "Change"];
const NOTE =
  "Mastery runs from 0 to 100 and follows recent answers. A skill is mastered at 80, " +
  "after at least 8 questions, and slips when it falls below 65.";

/** Escapes `text`. All dynamic text is rendered through this function. */
function renderElement(tag: string, text: string | number): string {
  return `<${tag}>${escapeHtml(String(text))}</${tag}>`;
}

function renderTableRow(tag: "th" | "td", cells: readonly (string | number)[]): string {
  return `<tr>${cells.map((cell) => renderElement(tag, cell)).join("")}</tr>`;
}

function renderSkillRow(row: ReportRow): string {
  const { title } = skillOutline(row.skillId);
  const accuracy = formatPercent(row.correct / row.questions);
  return renderTableRow("td", [
    title,
    row.questions,
    accuracy,
    row.masteryAfter,
    formatMasteryChange(row),
  ]);
}

function renderSkillList(heading: string, skillIds: readonly SkillId[]): string {
  const items = getSkillTitles(skillIds).map((title) => renderElement("li", title));
  return items.length > 0 ? `${renderElement("h2", heading)}<ul>${items.join("")}</ul>` : "";
}

/** The weekly report as a page for a parent or a teacher. */
export function renderReportHtml(report: WeeklyReport, today: DayKey): string {
  const dates = formatWeekRange(report.weekStart);
  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    ${renderElement("title", `Like Terms weekly report, ${dates}`)}
    <style>${STYLE}</style>
  </head>
  <body>
    <header>
      <h1>Algebra I weekly report</h1>
      ${renderElement("p", `Like Terms · ${dates}`)}
      ${renderElement("p", `${formatReportSummary(report, today)}, over ${formatCount(report.daysPracticed, "day")}`)}
    </header>
    <table>
      <thead>${renderTableRow("th", HEADINGS)}</thead>
      <tbody>${report.rows.map(renderSkillRow).join("")}</tbody>
    </table>
    ${renderSkillList("Mastered", report.skillsMastered)}
    ${renderSkillList("Slipped", report.skillsSlipped)}
    ${renderElement("footer", NOTE)}
  </body>
</html>`;
}
