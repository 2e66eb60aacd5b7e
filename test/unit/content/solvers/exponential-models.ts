import { passesThrough, readTablePoints, samplePlot } from "../support/graphs";
import { integersWhere, numbersIn, valueAt } from "../support/reading";

const evaluateRule = (formulas, x) => valueAt(formulas.at(-1).split("=")[1], { x });
const readTerms = (formulas) => numbersIn(formulas.at(-1));

export const solvers = {
  "classify-table"({ figure }) {
    const outputs = readTablePoints(figure).map(([, y]) => y);
    const followsRule = (getNext) =>
      outputs.slice(1).every((y, index) => y === getNext(outputs[index]));
    return (choice) => {
      const [amount] = numbersIn(choice);
      if (/^Linear.*adding/.test(choice)) return followsRule((y) => y + amount);
      return /^Exponential.*multiplying/.test(choice) && followsRule((y) => y * amount);
    };
  },
  "rule-from-graph"({
    figure: {
      plots: [curve, ...dots],
    },
  }) {
    return (answer) =>
      passesThrough(answer, [...samplePlot(curve, [-1, 3]), ...dots.map(({ at }) => at)]);
  },
  "rule-from-table"({ figure }) {
    return (answer) => passesThrough(answer, readTablePoints(figure));
  },
  "doubling-or-halving": ({ stem, numbers: [start, period, elapsed] }) =>
    start * (stem.includes("doubles") ? 2 : 0.5) ** (elapsed / period),
  overtaking: ({ numbers: [base, rate, start] }) =>
    integersWhere((x) => start * 2 ** x > base + rate * x, 0, 20)[0],
  "starting-value": ({ formulas }) => evaluateRule(formulas, 0),
  "percent-rate"({ stem, formulas }) {
    const change = 100 * (evaluateRule(formulas, 3) / evaluateRule(formulas, 2) - 1);
    return stem.includes("rise") ? change : -change;
  },
  "write-model": ({ stem, numbers: [start, percent] }) =>
    `y=${start}(1${stem.includes("rises") ? "+" : "-"}${percent}/100)^x`,
  "compound-interest"({ stem, numbers: [deposit, percent, years] }) {
    const periodsPerYear = { once: 1, twice: 2, four: 4 }[/compounded (\w+)/.exec(stem)[1]];
    let balance = deposit;
    for (let period = 0; period < years * periodsPerYear; period += 1) {
      balance += (balance * percent) / 100 / periodsPerYear;
    }
    return balance;
  },
  "common-ratio": ({ formulas }) => readTerms(formulas)[3] / readTerms(formulas)[2],
  "geometric-term"({ formulas, numbers: [position] }) {
    const terms = readTerms(formulas);
    while (terms.length < position) terms.push(terms.at(-1) ** 2 / terms.at(-2));
    return terms.at(-1);
  },
  "geometric-rule"({ formulas }) {
    return (answer) =>
      readTerms(formulas).every((term, index) => valueAt(answer, { n: index + 1 }) === term);
  },
  "recursive-rule"({ formulas: [start, , rule] }) {
    const getNext = (x) => evaluateRule([rule.replace("a_(n-1)", "x")], x);
    return getNext(getNext(getNext(valueAt(start.split("=")[1]))));
  },
};
