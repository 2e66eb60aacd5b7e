import { sameValue } from "../../exact/value";
import { diagnoseLine } from "../../mistakes/diagnose";
import { allLinks } from "../../sets/equivalence";
import type { Link } from "../../sets/links";
import { holds } from "../../sets/truth";
import type { ProblemOf } from "../../solvers/problem";
import { relation } from "../../syntax/build";
import { isExpr, type MathNode } from "../../syntax/nodes";
import { variablesOf } from "../../syntax/traverse";
import { generateSources } from "../sources";
import { MESSAGES, type Judge } from "./judge";
import { substituteLine } from "./statements";

/** Judges a test of a proposed solution, in which a false line such as 7 = 8 can be correct work. */
export function createVerificationJudge({ statement, values }: ProblemOf<"verify">): Judge {
  const expectedLinks = allLinks(substituteLine(statement, values));
  const expectedSides = expectedLinks.flatMap(({ left, right }) => [left, right]);
  const isTrue = ({ left, comparator, right }: Link): boolean =>
    holds(relation(left, comparator, right));
  const isExpected = (link: Link): boolean =>
    expectedLinks.some(
      ({ left, right }) => sameValue(left, link.left) && sameValue(right, link.right),
    );
  const getLinks = (line: MathNode): Link[] => allLinks(substituteLine(line, values));
  let latestLink: Link | undefined;
  let hasAnswer = false;

  return {
    context: { variables: variablesOf(statement) },
    isFinished: () => hasAnswer,

    acceptLine(line) {
      if (line.kind === "phrase") {
        hasAnswer = line.phrase === (holds(statement, values) ? "yes" : "no");
        if (hasAnswer) return "correct";
        // In a system, "true" may be a remark on the first equation instead of the answer.
        const isRemark = latestLink && expectedLinks.length > 1 && isTrue(latestLink);
        return isRemark && line.phrase === "yes" ? "note" : undefined;
      }
      const resolved = substituteLine(line, values);
      if (isExpr(resolved)) {
        return expectedSides.some((side) => sameValue(side, resolved)) ? "correct" : undefined;
      }
      const links = getLinks(line);
      if (!links.every((link) => isExpected(link) || isTrue(link))) return undefined;
      latestLink = links[links.length - 1];
      return links.some(isExpected) ? "correct" : "note";
    },

    explainLine(line) {
      const written = getLinks(line)
        .flatMap(({ left, right }) => [left, right])
        .find((side) => !expectedSides.some((expected) => sameValue(expected, side)));
      const mistakeId =
        written && diagnoseLine({ written, sources: generateSources(expectedSides, written) });
      return { mistakeId, parts: [written ?? line], message: MESSAGES.doesNotFollow };
    },
  };
}
