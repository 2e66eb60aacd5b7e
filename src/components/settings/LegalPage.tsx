import type { ReactElement } from "react";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { Card } from "../ui/Card";
import { DetailHeader } from "../ui/DetailHeader";
import { Screen } from "../ui/Screen";

export interface LegalText {
  readonly title: string;
  readonly summary: string;
  readonly sections: readonly {
    readonly heading: string;
    readonly paragraphs: readonly string[];
  }[];
}

export function LegalPage({ title, summary, sections }: LegalText): ReactElement {
  return (
    <Screen header={<DetailHeader label="Like Terms" title={title} />}>
      <Banner tone="accent" icon="shield" title="In short" message={summary} />
      {sections.map(({ heading, paragraphs }) => (
        <Card key={heading}>
          <AppText variant="section" heading={2}>
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
