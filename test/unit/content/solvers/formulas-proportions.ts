import { lineThatFollows, numbersIn } from "../support/reading";

const SECONDS = { second: 1, minute: 60, hour: 3600 };

/** Lengths in meters, volumes in liters and weights in grams. */
const SIZES = {
  inches: 0.0254,
  feet: 0.3048,
  yards: 0.9144,
  centimeters: 0.01,
  meters: 1,
  kilometers: 1000,
  quarts: 0.946352946,
  gallons: 3.785411784,
  ounces: 28.349523125,
  pounds: 453.59237,
};

export const solvers = {
  "ratio-table":
    ({ figure }) =>
    (answer) => {
      const rows = figure.rows.map((row) => numbersIn(row.join(" ").replace("x", answer)));
      return new Set(rows.map(([input, output]) => output / input)).size === 1;
    },
  "proportion-story": ({ numbers: [given, result, asked] }) => (result / given) * asked,
  "convert-rate"({ stem, numbers: [rate] }) {
    const [from, to] = [...stem.matchAll(/(\w+) per (\w+)/g)].map(
      ([, unit, time]) => SIZES[unit] / SECONDS[time],
    );
    return (rate * from) / to;
  },
  "next-formula-step": lineThatFollows,
};
