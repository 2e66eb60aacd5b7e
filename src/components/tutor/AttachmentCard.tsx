import type { ReactElement } from "react";
import { checkWork } from "../../domain/algebra/work/check-work";
import type { Question } from "../../domain/models/course";
import type { Attachment } from "../../domain/tutor/attachment";
import { formatStudentMath } from "../../domain/tutor/format-student-math";
import { FigureView } from "../figures/FigureView";
import { MathText } from "../math/MathText";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";

interface Props {
  readonly attachment: Attachment;
  readonly question?: Question;
}

function Section({
  label,
  markup,
}: {
  readonly label: string;
  readonly markup: string;
}): ReactElement {
  return (
    <>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      <MathText markup={markup} align="left" tone="fault" />
    </>
  );
}

/** What will be sent to the tutor along with the student's message. */
export function AttachmentCard({ attachment, question }: Props): ReactElement {
  const { stem = "", answer, attempt = [] } = attachment;
  const { lines } = checkWork([question?.problem ?? stem, ...attempt]);
  const [problem = "", ...workLines] = lines.map(({ display }) => display);
  return (
    <Card>
      <Section label="You are asking about" markup={question?.stem ?? problem} />
      {question?.figure && <FigureView figure={question.figure} />}
      {attempt.length > 0 && <Section label="Your work" markup={workLines.join("\n")} />}
      {answer ? (
        <Section
          label="Your answer"
          markup={question?.choices?.includes(answer) ? answer : formatStudentMath(answer)}
        />
      ) : null}
      <AppText variant="caption" color="muted">
        Add your own words below if you like, then tap the arrow to ask.
      </AppText>
    </Card>
  );
}
