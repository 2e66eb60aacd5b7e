import { useTransition, type ReactElement } from "react";
import Toast from "react-native-toast-message";
import { ReportDetail } from "../../components/progress/ReportDetail";
import { WeekStepper } from "../../components/progress/WeekStepper";
import { Button } from "../../components/ui/Button";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { weekStartOf } from "../../domain/learning/days";
import { reportFor, reportWeeks } from "../../domain/learning/reports";
import { formatReportSummary } from "../../domain/learning/wording";
import { useAllowances, useProgress, useServerReports } from "../../hooks/use-record";
import { renderReportHtml } from "../../services/pdf/report-html";
import { sharePdf } from "../../services/pdf/share-pdf";
import type { ScreenProps } from "../navigation/routes";

function showPdfError(): void {
  Toast.show({ type: "error", text1: "The PDF couldn't be made", text2: "Please try again." });
}

export default function WeeklyReport({
  navigation,
  route,
}: ScreenProps<"WeeklyReport">): ReactElement {
  const progress = useProgress();
  const serverReports = useServerReports();
  const { fullWeeklyReport } = useAllowances();
  const [isSharing, startSharing] = useTransition();
  const { today } = progress;
  const lastWeek = weekStartOf(today, -1);
  const weeks = reportWeeks(progress, serverReports).filter(
    (week) => fullWeeklyReport || week >= lastWeek,
  );
  const weekStart = weeks.find((week) => week === route.params?.weekStart) ?? lastWeek;
  const report = reportFor(weekStart, progress, serverReports);
  const summary = formatReportSummary(report, today);
  const hasDetail = fullWeeklyReport && report.questionsDone > 0;
  const fileName = `algebra-report-${weekStart}.pdf`;
  const shareReport = (): void =>
    startSharing(() => sharePdf(renderReportHtml(report, today), fileName).catch(showPdfError));

  return (
    <Screen
      header={<DetailHeader title="Weekly report" />}
      footer={
        hasDetail && (
          <Button icon="share" label="Share PDF" busy={isSharing} onPress={shareReport} />
        )
      }
    >
      <WeekStepper
        weeks={weeks}
        weekStart={weekStart}
        today={today}
        onChange={(week) => navigation.setParams({ weekStart: week })}
      />
      {hasDetail && <ReportDetail report={report} />}
      {!fullWeeklyReport && (
        <EmptyState
          icon="file-text"
          tone="premium"
          title={summary}
          message="Premium adds your results skill by skill, every earlier week, and a PDF to share with a parent."
          action={{
            label: "Unlock the full report",
            onPress: () => navigation.navigate("Paywall"),
          }}
        />
      )}
      {fullWeeklyReport && !hasDetail && (
        <EmptyState
          icon="file-text"
          title={summary}
          message="Each question that you answer from Monday to Sunday goes into that week's report."
          action={{
            label: "Practice now",
            onPress: () => navigation.navigate("Practice", { set: "gap" }),
          }}
        />
      )}
    </Screen>
  );
}
