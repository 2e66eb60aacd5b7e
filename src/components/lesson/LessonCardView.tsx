import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ChapterId, LessonCard } from "../../domain/models/course";
import { FigureView } from "../figures/FigureView";
import { PlaygroundView } from "../figures/PlaygroundView";
import { MathText } from "../math/MathText";
import { StepList } from "../math/StepList";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Entrance } from "../ui/Entrance";

interface Props {
  readonly card: LessonCard;
  readonly chapterId: ChapterId;
  readonly stepsShown: number;
}

export function LessonCardView({ card, chapterId, stepsShown }: Props): ReactElement {
  return (
    <Entrance>
      <Card>
        <View style={styles.kind}>
          <KindBadge card={card} chapterId={chapterId} />
        </View>
        <AppText variant="title" heading={2}>
          {card.title}
        </AppText>
        <MathText markup={card.body} variant="reading" />
        {card.figure && <FigureView figure={card.figure} />}
        {card.playground && <PlaygroundView playground={card.playground} />}
      </Card>
      {stepsShown > 0 && (
        <Card>
          <AppText
            variant="label"
            color="muted"
          >{`Step ${stepsShown} of ${card.steps.length}`}</AppText>
          <StepList steps={card.steps} shown={stepsShown} />
        </Card>
      )}
    </Entrance>
  );
}

function KindBadge({ card, chapterId }: Omit<Props, "stepsShown">): ReactElement {
  if (card.trap) return <Badge icon="alert-triangle" label="Watch out" tone="warning" />;
  if (card.playground) return <Badge icon="sliders" label="Play with it" tone={chapterId} />;
  if (card.kind === "example")
    return <Badge icon="edit-3" label="Worked example" tone={chapterId} />;
  return <Badge icon="compass" label="The idea" tone={chapterId} />;
}

const styles = StyleSheet.create({ kind: { flexDirection: "row" } });
