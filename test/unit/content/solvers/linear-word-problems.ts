import { formulasIn, holdsAt, integersWhere, valueAt } from "../support/reading";

const findCount = (predicate) => integersWhere(predicate, 1, 500)[0];

function solveSale([xPrice, yPrice, count, revenue]) {
  const x = findCount((value) => xPrice * value + yPrice * (count - value) === revenue);
  return { x, y: count - x };
}

export const solvers = {
  "write-equation"({ stem, numbers }) {
    const rate = Number(/(\d+)( \w+)? each/.exec(stem)[1]);
    return `y=${stem.includes("left after") ? -rate : rate}x+${numbers.find((value) => value !== rate)}`;
  },
  "interpret-number"({ formulas, numbers: [value] }) {
    const fee = valueAt(formulas.at(-1).split("=")[1], { x: 0 });
    return (choice) => choice.includes(value === fee ? "once" : "each");
  },
  ages({ stem, numbers: [comparison, total] }) {
    const getOlderAge = (age) => (stem.includes("times") ? age * comparison : age + comparison);
    const younger = findCount((age) => age + getOlderAge(age) === total);
    return stem.includes(`**${stem.split(" ")[0]}**`) ? getOlderAge(younger) : younger;
  },
  perimeter({ stem, numbers: [difference, perimeter] }) {
    return perimeter / 4 + (stem.includes("**long**") ? difference : -difference) / 2;
  },
  "consecutive-integers"({ stem, numbers: [total] }) {
    const gap = /even|odd/.test(stem) ? 2 : 1;
    return total / 3 + (stem.includes("largest") ? gap : -gap);
  },
  "original-price": ({ stem, numbers: [percent, paid] }) =>
    paid / (1 + (stem.includes("tip") ? percent : -percent) / 100),
  "percent-change": ({ numbers: [before, after] }) => Math.abs(after / before - 1) * 100,
  budget: ({ numbers: [total, spent, price] }) =>
    findCount((count) => spent + price * count > total) - 1,
  "break-even": ({ numbers: [investment, cost, price] }) =>
    findCount((count) => price * count >= investment + cost * count),
  "choose-system"({ numbers }) {
    return (choice) => holdsAt(formulasIn(choice)[0], solveSale(numbers));
  },
  tickets({ stem, numbers }) {
    const item = /\*\*(.+)\*\*/.exec(stem)[1];
    return solveSale(numbers)[stem.includes(`sells ${item}`) ? "x" : "y"];
  },
  mixture: ({ numbers: [amount, low, high, target] }) =>
    findCount((added) => amount * low + added * high === (amount + added) * target),
  motion: ({ stem, numbers: [slow, fast, miles] }) =>
    miles / (stem.includes("same way") ? fast - slow : fast + slow),
};
