import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";

const UNCOVERED_TOPICS = {
  "Written work": "Explaining your reasoning, and tasks in several parts that earn partial credit.",
  Drawing: "Making graphs and plots yourself. Here you read and match them.",
  "Graphing calculator": "Regression, and computing correlation and standard deviation.",
  Functions:
    "Square-root, cube-root, step and cubic graphs, their transformations, and asymptotes.",
  Algebra: "Dividing by a binomial, and inverse functions.",
  Statistics: "Histograms, residual plots and the precision of measurements.",
  Depth: "More on sequences, statistics and exponential models than this course has.",
  Conditions: "Several hours long, with drag-and-drop and select-all questions.",
};

/** What a real exam has that the course leaves out. */
export function UncoveredTopics(): ReactElement {
  return (
    <>
      <Banner message="Readiness covers this course's skills and does not predict an exam score. Ask your teacher which of these your exam has." />
      {Object.entries(UNCOVERED_TOPICS).map(([area, detail]) => (
        <View key={area}>
          <AppText variant="strong" heading={3}>
            {area}
          </AppText>
          <AppText color="muted">{detail}</AppText>
        </View>
      ))}
    </>
  );
}
