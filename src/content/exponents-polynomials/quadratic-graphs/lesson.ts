import { buildPlane } from "../../authoring/plane";
import { step } from "../../authoring/steps";
import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "parts",
      title: "The parts of a parabola",
      body: `The graph of a quadratic is a U shape called a **parabola**. It turns around at its **vertex**, here $(1, -4)$. Its two halves mirror each other.
        The **zeros** are the $x$-values where it crosses the $x$-axis, because $y$ is $0$ there. Here they are $-1$ and $3$.
        This one never goes below its vertex, so its **range** is $y>=-4$.`,
      figure: buildPlane(
        [
          { kind: "parabola", a: 1, vertex: [1, -4] },
          { kind: "point", at: [1, -4], label: '"vertex"' },
        ],
        [
          [-1, 0],
          [3, 0],
        ],
      ),
    },
    {
      name: "vertex-form",
      title: "Move it with vertex form",
      body: `**Vertex form** shows the vertex, $(h, k)$:
        $y=a(x-h)^2+k$
        $h$ **shifts** the parabola left or right, and $k$ shifts it up or down. It **opens up** if $a$ is positive and **opens down** if $a$ is negative. It gets **wider** as $a$ gets close to $0$, and **narrower** as $a$ moves away. Try it.`,
      playground: { kind: "parabola", a: 1, vertex: [1, -2] },
    },
    {
      name: "inside-sign",
      title: "A plus inside moves it left",
      trap: true,
      body: `It is tempting to think that $y=(x+3)^2+2$ moves right. It moves **left**.
        The vertex is where the squared part is $0$, and $x+3$ is $0$ when $x=-3$. So take the **opposite sign** of the number **inside the parentheses**. The number outside keeps its sign.`,
      figure: buildPlane([
        { kind: "parabola", a: 1, vertex: [-3, 2] },
        { kind: "point", at: [-3, 2], label: "(-3, 2)" },
      ]),
    },
    {
      name: "axis",
      title: "Find the vertex from standard form",
      body: `The **axis of symmetry** is the mirror line through the vertex. For $y=ax^2+bx+c$, it lies halfway between the two answers of the quadratic formula:
        $x=(-b)/(2a)$
        Put that $x$ into the equation to get $y$. The vertex and the same $a$ then give you vertex form. Let’s **find the vertex** of:
        $y=2x^2-8x+3$`,
      problem: "Find the vertex: y=2x^2-8x+3",
    },
    {
      name: "projectiles",
      title: "What goes up comes down",
      body: `The height of a thrown **ball** makes a parabola over time. The vertex is its **maximum height**. It **hits the ground** when the height is $0$.
        To find where a parabola **meets a line**, set their two rules equal.
        This ball is $y$ feet high after $x$ seconds:
        $y=-16x^2+64x$`,
      figure: {
        kind: "plane",
        x: { min: 0, max: 5, label: "Seconds" },
        y: { min: 0, max: 80, step: 16, label: "Feet" },
        plots: [
          { kind: "parabola", a: -16, vertex: [2, 64] },
          { kind: "point", at: [2, 64] },
          { kind: "point", at: [4, 0] },
        ],
      },
      steps: [
        step("To find when it lands, set the height to $0$ and factor.", "-16x(x-4)=0"),
        step("It leaves the ground at $0$ seconds and lands at $4$. The peak is halfway.", "x=2"),
        step("Put in $2$ to get the maximum height, in feet.", "-16(2)^2+64(2)=64"),
        step("When is it $48$ feet high? That is where it meets the line $y=48$.", "-16x^2+64x=48"),
        step("Subtract $48$, divide by $-16$, and factor.", "(x-1)(x-3)=0"),
        step("It passes that height once going up and once coming down.", "x=1 or x=3"),
      ],
    },
  ],
  check: { template: "vertex-from-form", seed: 1 },
};
