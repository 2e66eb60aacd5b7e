import { checkWork } from "../../../src/domain/algebra/work/check-work";

/** Lines are separated by " | ". */
function checkLines(work) {
  return checkWork(work.split(" | "));
}

test.each([
  "Find the GCF of 12 and 18 | 12=2*2*3 | 18=2*3^2 | 2*3 | 6",
  "Find the GCF of 12 and 18 | 1, 2, 3, 4, 6, 12 | 1,2,3,6,9,18 | GCF = 6",
  "Find the GCF of 12 and 18 | 12: 1, 2, 3, 4, 6, 12 | Factors of 18: 1, 2, 3, 6, 9, 18 | 6",
  "Find the GCF of 12 and 18 | 18-12=6 | 12/6=2 | gcf(12, 18) = 6",
  "Find the GCF of 12 and 18 | so the greatest common factor of 12 and 18 is 6.",
  "Find the GCF of 12x^2 and 18x | 12x^2=2*2*3*x*x | 2*3=6 | GCF: 2*3*x = 6X",
  "Find the GCF of 12x^2 and 18x | gcf(12, 18) = 6 | 6x",
  "Find the GCF of 8x^3-20x | 8x^3-20x=4x(2x^2-5) | 4x",
  "Find the GCF of 12 and 18 | 12 = 1, 2, 3, 4, 6, 12 | 6",
  "Find the GCF of -8x-12 | -4",
  "Find the degree of x^3+2x | 2x: degree 1 | x^3 has degree 3",
  "Find the degree of x^3+2x | 3rd degree",
  "Find the GCF of 8r^3 and 20r | GCF=4r",
  "Find the LCM of 4 and 6 | 4, 8, 12, 16, ... | Multiples of 6: 6, 12, 18 | LCM = 12",
  "Find the LCM of 4 and 6 | 4*6/2 | =12",
  "Find the degree of 5x-2x^3+1 | -2x^3+5x+1 | 3, 1, 0 | degree 3",
  "Find the degree of 5x-2x^3+1 | -2x^3 | 3",
  "Find the degree of x^2(x^2+1) | x^4+x^2 | the degree is 4",
])("accepts %s as finished", (work) => {
  expect(checkLines(work).isFinished).toBe(true);
});

test.each([
  "Find the GCF of 12 and 18 | GCF = 2*3",
  "Find the GCF of 6 and 18 | 6=2*3",
  "Find the LCM of 4 and 6 | 4, 8, 12",
])("accepts %s as unfinished", (work) => {
  const { lines, isFinished } = checkLines(work);
  expect([lines[1].status, isFinished]).toEqual(["correct", false]);
});

test.each([
  "Find the GCF of 12 and 18 | 12=2*3*3",
  "Find the GCF of 12 and 18 | 1, 2, 3, 5",
  "Find the GCF of 12 and 18 | 3",
  "Find the GCF of 12 and 18 | GCF = 12",
  "Find the GCF of 12 and 18 | gcf(12, 18) = 3",
  "Find the GCF of 12x^2 and 18x | 6x^2",
  "Find the LCM of 4 and 6 | 4, 8, 14",
  "Find the LCM of 4 and 6 | LCM = 4*6 = 24",
  "Find the degree of 5x-2x^3+1 | degree = 1",
])("marks the last line of %s wrong", (work) => {
  expect(checkLines(work).lines[1].status).toBe("wrong");
});

test("a restated given gets no tick, because it could be meant as the answer", () => {
  expect(checkLines("Find the GCF of 12 and 18 | 12").lines[1].status).toBe("note");
});
