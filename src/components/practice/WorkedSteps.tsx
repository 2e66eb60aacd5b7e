import type { ReactElement } from "react";
import type { Markup } from "../../domain/typeset/markup";
import { StepList } from "../math/StepList";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";

export function WorkedSteps({ steps }: { readonly steps: readonly Markup[] }): ReactElement {
  return (
    <Card>
      <AppText variant="label" color="muted" heading={2}>
        Worked steps
      </AppText>
      <StepList steps={steps} />
    </Card>
  );
}
