import type { ScatterPlotFigure } from "../../../domain/models/figure";
import { step } from "../../authoring/steps";
import type { Lesson } from "../../authoring/types";

const PRACTICE_PLOT: ScatterPlotFigure = {
  kind: "scatter-plot",
  x: { min: 0, max: 7, label: "Hours of practice" },
  y: { min: 0, max: 16, step: 2, label: "Baskets made" },
  points: [3, 4, 7, 12, 9, 13].map((y, index) => [index + 1, y]),
  fit: { slope: 2, intercept: 1 },
};

const SUNBURN_PLOT: ScatterPlotFigure = {
  kind: "scatter-plot",
  x: { min: 0, max: 90, step: 10, label: "Ice creams sold" },
  y: { min: 0, max: 10, step: 2, label: "Sunburns" },
  points: [1, 3, 2, 4, 6, 5, 8, 9].map((y, index) => [10 * (index + 1), y]),
};

export const lesson: Lesson = {
  cards: [
    {
      name: "center",
      title: "Mean and median",
      body: `The **mean**, or **average**, shares the total out equally. The **median** is the middle value once they are in order. With two middle values, go halfway between them.
        An **outlier** is a value far from the rest. It drags the mean toward it, but hardly moves the median.
        Each dot in this **dot plot** is one value. Let’s find the median and the mean.`,
      figure: {
        kind: "dot-plot",
        axis: { min: 0, max: 10, label: "Books read" },
        values: [1, 1, 2, 2, 9],
      },
      steps: [
        step("List the values in order. The median is the middle one, $2$.", "1, 1, ⟦2⟧, 2, 9"),
        step("For the mean, add them and divide by how many there are.", "(1+1+2+2+9)/5=3"),
        "The outlier, $9$, pulls the mean above all four of the other values.",
      ],
    },
    {
      name: "box-plots",
      title: "Box plots",
      body: `A **box plot** cuts the data into four quarters. The **whiskers** reach the lowest and highest values, and the line inside the box is the median.
        The box runs from the first **quartile**, $Q_1$, to the third, $Q_3$. Its width is the **interquartile range**, or **IQR**: the spread of the middle half.
        $"IQR"=14-6=8$`,
      figure: {
        kind: "box-plot",
        axis: { min: 0, max: 20, step: 2, label: "Points scored" },
        summary: [2, 6, 12, 14, 18],
      },
    },
    {
      name: "two-way-tables",
      title: "Two-way tables",
      body: `A **two-way table** sorts people by two questions at once. A **relative frequency** is a part divided by a total. Always ask: out of which group?
        What percent of the juniors walk to school?`,
      figure: {
        kind: "table",
        head: ["", "Walk", "Ride", "Total"],
        rows: [
          ["Juniors", "$5$", "$15$", "$20$"],
          ["Seniors", "$9$", "$21$", "$30$"],
          ["Total", "$14$", "$36$", "$50$"],
        ],
        rowHeads: true,
      },
      steps: [
        "The group is the juniors, so the total is $20$, not $50$.",
        step("Of those, $5$ walk. Divide.", "5/20=25%"),
      ],
    },
    {
      name: "best-fit",
      title: "Lines of best fit and residuals",
      body: `A **line of best fit** runs through the middle of a **scatter plot**. Put an $x$ into its equation to **predict** $y$.
        A **residual** is the actual value minus the predicted one. It is positive when the dot is above the line.
        This line is $y=2x+1$. Let’s find the residual of $(4, 12)$.`,
      figure: PRACTICE_PLOT,
      steps: [
        step("Put in $x=4$ to get the prediction.", "2(4)+1=9"),
        step("Subtract it from the actual value.", "12-9=3"),
      ],
    },
    {
      name: "correlation",
      title: "Correlation is not causation",
      trap: true,
      body: `Dots that trend up show a **positive correlation**, and dots that trend down show a **negative** one. A shapeless cloud shows none. The closer the dots are to a line, the closer the **correlation coefficient** $r$ is to $1$ or $-1$.
        It is tempting to say that one thing **causes** the other. But ice cream does not cause sunburn. Sunny days cause both. To show cause, you need an experiment with groups picked at random.`,
      figure: SUNBURN_PLOT,
    },
  ],
  check: { template: "dot-plot-median", seed: 1 },
};
