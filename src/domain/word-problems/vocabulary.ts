import type { ProblemType } from "./problem-type";
import type { Token } from "./tokenize";

function compileWordList(patterns: string): RegExp {
  return new RegExp(`^(${patterns.trim().split(/\s+/).join("|")})$`);
}

/** Punctuation, conjunctions and courtesies, which may remain unparsed between clauses. */
const CONNECTIVES = compileWordList(`
  [.,;:?!()"“”] is are was were has have had and if when then with whose that which by find what
  please pls plz help me hi hey hello can could you u solve this thanks thank such needed necessary`);

const ARTICLES = compileWordList("a an the of");

/** Words that could change the equations. A problem that leaves one unparsed is unsupported. */
const SIGNIFICANT_WORDS = compileWordList(`
  [^a-z].* [b-hj-z] more less fewer than as least most twice thrice times half halve.* thirds? quarter.*
  fourths? fifths? tenths? hundredths? dozen hundred thousand .*illion doubl.* tripl.* quadrupl.* plus minus sum
  difference product quotient ratio average total altogether combined add.* subtract.* multipl.* divid.*
  increas.* decreas.* reduc.* enlarg.* extend.* longer shorter wider taller larger smaller bigger greater
  not no .*n['’]t without except but each every per both all other another same equal.* rest remain.* left
  part.* piece.* cut.* remov.* fold.* split.* shad.* border.* frame.* margin.* path.* surround.* around
  inside outside inner outer original scale.* cost.* cents? percent.* rate balance worth
  compound.* month.* week.* days? daily semi.* round.* nearest
  length.* width.* height.* long wide tall high deep depth bases? sides? legs? angles? area.* perimeter.*
  volume surface diagonal.* hypotenuse radius diameter dimensions exterior squar.* cub.* rectang.* triang.*
  trapez.* circ.* prism.* pyramid.* box.* right isosceles equilateral similar`);

export function isFiller({ word, value }: Token, type: ProblemType): boolean {
  if (value || CONNECTIVES.test(word)) return false;
  if (ARTICLES.test(word) || type.keywords.some((keyword) => keyword.test(word))) return true;
  return type.allowsNarrative && !SIGNIFICANT_WORDS.test(word);
}

export function canSkipToken(token: Token, type: ProblemType): boolean {
  return CONNECTIVES.test(token.word) || isFiller(token, type);
}
