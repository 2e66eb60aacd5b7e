import type { ReactElement } from "react";
import type { Question } from "../../domain/models/course";
import { FigureView } from "../figures/FigureView";
import { MathText } from "../math/MathText";
import { Card } from "../ui/Card";

export function QuestionCard({ question }: { readonly question: Question }): ReactElement {
  return (
    <Card testID={`question:${question.id}`}>
      <MathText markup={question.stem} variant="reading" />
      {question.figure && <FigureView figure={question.figure} />}
    </Card>
  );
}
