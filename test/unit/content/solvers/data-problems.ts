import { meanBy, sumBy } from "es-toolkit";
import { readPoints } from "../support/graphs";
import { integersWhere, numbersIn } from "../support/reading";

const computeMean = (values) => values.reduce((total, value) => total + value) / values.length;

function computeMedian(values) {
  let middle = values.toSorted((first, second) => first - second);
  while (middle.length > 2) middle = middle.slice(1, -1);
  return computeMean(middle);
}

function fitLeastSquares(points) {
  const [meanX, meanY] = [meanBy(points, ([x]) => x), meanBy(points, ([, y]) => y)];
  const sumXY = sumBy(points, ([x, y]) => (x - meanX) * (y - meanY));
  const sumXX = sumBy(points, ([x]) => (x - meanX) ** 2);
  const sumYY = sumBy(points, ([, y]) => (y - meanY) ** 2);
  return {
    correlation: sumXY / Math.sqrt(sumXX * sumYY),
    predictOutput: (x) => meanY + (sumXY / sumXX) * (x - meanX),
  };
}

/** The count in the row and the column that `text` names. Where it names none, their total. */
function readCount({ head, rows }, text) {
  const isNamed = (heading) => heading !== "" && text.includes(heading.toLowerCase());
  const row = rows.find(([heading]) => isNamed(heading)) ?? rows.at(-1);
  return numbersIn(row.at(head.findIndex(isNamed)))[0];
}

export const solvers = {
  "dot-plot-mean": ({ figure }) => computeMean(figure.values),
  "dot-plot-median": ({ figure }) => computeMedian(figure.values),
  "list-median": ({ numbers }) => computeMedian(numbers),
  "missing-score": ({ numbers: [target, ...scores] }) =>
    integersWhere((score) => computeMean([...scores, score]) === target, 0, 100)[0],
  "outlier-effect"({ numbers: [outlier, ...values] }) {
    const [meanShift, medianShift] = [computeMean, computeMedian].map(
      (computeCenter) => computeCenter([...values, outlier]) - computeCenter(values),
    );
    const measure = Math.abs(meanShift) > Math.abs(medianShift) ? "mean" : "median";
    return (choice) => choice.startsWith(`The ${measure} ${meanShift > 0 ? "rises" : "falls"}`);
  },
  "interquartile-range": ({ figure: { summary } }) => summary[3] - summary[1],
  "relative-frequency": ({ stem, figure }) =>
    readCount(figure, stem) / readCount(figure, /\*\*(.+)\*\*/.exec(stem)[1]),
  "scatter-trend"({ figure }) {
    const { correlation } = fitLeastSquares(figure.points);
    const claims = {
      Positive: correlation > 0.8,
      Negative: correlation < -0.8,
      No: Math.abs(correlation) < 0.1,
    };
    return (choice) => claims[choice.split(" ")[0]];
  },
  "correlation-strength"({ stem, choices }) {
    const readStrength = (choice) => numbersIn(choice)[0] ** 2;
    const ranked = choices.toSorted((first, second) => readStrength(first) - readStrength(second));
    return ranked.at(stem.includes("strongest") ? -1 : 0);
  },
  "correlation-or-cause"({ stem }) {
    const treatment = /at random to (?:take a daily )?(\w+)/.exec(stem)?.[1];
    return (choice) =>
      treatment
        ? choice.toLowerCase().startsWith(treatment)
        : choice.includes("can’t show a cause");
  },
  predict: ({ numbers, figure }) => fitLeastSquares(figure.points).predictOutput(numbers.at(-1)),
  residual({ stem, figure }) {
    const [[x, y]] = readPoints(stem);
    return y - fitLeastSquares(figure.points).predictOutput(x);
  },
};
