import type { SkillContent } from "../../authoring/types";
import { centerTemplates } from "./centers";
import { correlationTemplates } from "./correlation";
import { displayTemplates } from "./displays";
import { fittedLineTemplates } from "./fitted-lines";
import { lesson } from "./lesson";

export const dataProblems: SkillContent = {
  id: "data-problems",
  summary: "Summarize data, read plots and tables, and make predictions from a trend.",
  keywords: [
    "mean and median",
    "average",
    "outlier",
    "dot plot",
    "box and whisker plot",
    "interquartile range",
    "IQR",
    "two-way frequency table",
    "relative frequency",
    "scatter plot",
    "line of best fit",
    "residual",
    "correlation coefficient",
    "causation",
  ],
  extraKeys: ["%"],
  lesson,
  templates: [
    ...centerTemplates,
    ...displayTemplates,
    ...correlationTemplates,
    ...fittedLineTemplates,
  ],
};
