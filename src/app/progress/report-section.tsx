import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ReportTable } from "../../components/progress/ReportTable";
import { Card } from "../../components/ui/Card";
import { ListRow } from "../../components/ui/ListRow";
import { SectionTitle } from "../../components/ui/SectionTitle";
import { weekStartOf } from "../../domain/learning/days";
import { reportFor } from "../../domain/learning/reports";
import { formatReportSummary, formatRelativeWeek } from "../../domain/learning/wording";
import { useAllowances, useProgress, useServerReports } from "../../hooks/use-record";

export function ReportSection(): ReactElement {
  const navigation = useNavigation();
  const progress = useProgress();
  const serverReports = useServerReports();
  const { fullWeeklyReport } = useAllowances();
  const { today } = progress;
  const reports = [-1, 0].map((weeksLater) =>
    reportFor(weekStartOf(today, weeksLater), progress, serverReports),
  );
  const expandedReport = fullWeeklyReport && reports.find(({ rows }) => rows.length > 0);

  return (
    <>
      <SectionTitle>Weekly report</SectionTitle>
      {reports.map((report) => (
        <Card key={report.weekStart} flush>
          <ListRow
            icon="file-text"
            title={formatRelativeWeek(report.weekStart, today)}
            subtitle={formatReportSummary(report, today)}
            onPress={() => navigation.navigate("WeeklyReport", { weekStart: report.weekStart })}
          />
          {report === expandedReport && <ReportTable rows={report.rows} />}
        </Card>
      ))}
    </>
  );
}
