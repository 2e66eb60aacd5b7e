import type { ReactElement } from "react";
import { formatPercent, getSkillTitles } from "../../domain/learning/wording";
import { formatCount } from "../../domain/words";
import type { WeeklyReport } from "../../domain/models/report";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { StatRow, StatTile } from "../ui/StatTile";
import { ReportTable } from "./ReportTable";

export function ReportDetail({ report }: { readonly report: WeeklyReport }): ReactElement {
  const changes = [
    { title: "Mastered", tone: "accent", icon: "award", skillIds: report.skillsMastered },
    { title: "Slipped", tone: "warning", icon: "trending-down", skillIds: report.skillsSlipped },
  ] as const;
  return (
    <>
      <StatRow>
        <StatTile
          icon="edit-3"
          tone="info"
          label="Questions"
          value={String(report.questionsDone)}
        />
        <StatTile icon="target" label="Accuracy" value={formatPercent(report.accuracy)} />
      </StatRow>
      {changes
        .filter(({ skillIds }) => skillIds.length > 0)
        .map(({ skillIds, ...banner }) => (
          <Banner key={banner.title} {...banner}>
            {getSkillTitles(skillIds).map((title) => (
              <AppText key={title}>{title}</AppText>
            ))}
          </Banner>
        ))}
      <Card flush>
        <ListRow
          title="Skill by skill"
          subtitle={`${formatCount(report.rows.length, "skill")} over ${formatCount(report.daysPracticed, "day")}`}
        />
        <ReportTable rows={report.rows} />
      </Card>
    </>
  );
}
