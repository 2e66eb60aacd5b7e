import { MathError } from "../errors";
import { LIMITS } from "../limits";
import type { MathNode } from "./nodes";
import type { Token } from "./tokenize";

const END: Token = { type: "end", text: "", afterSpace: false, highlighted: false };

/** The parser's place in its tokens, its depth, and the highlighted nodes that it has met. */
export class TokenReader {
  readonly highlighted = new Set<MathNode>();
  position = 0;
  /** Absolute-value bars opened inside the current brackets. */
  openBars = 0;
  private depth = 0;
  private readonly tokens: readonly Token[];

  constructor(tokens: readonly Token[]) {
    this.tokens = tokens;
  }

  peek(offset = 0): Token {
    const index = this.position + offset;
    // A negative index is a named-property lookup, which would slow down every later call.
    return index < 0 ? END : (this.tokens[index] ?? END);
  }

  next(): Token {
    const token = this.peek();
    this.position += 1;
    return token;
  }

  accept(symbol: string): boolean {
    if (this.peek().text !== symbol) return false;
    this.position += 1;
    return true;
  }

  nested<T>(read: () => T): T {
    this.depth += 1;
    if (this.depth > LIMITS.nesting) {
      throw new MathError(
        "too-deep",
        `Parentheses and powers can be at most ${LIMITS.nesting} deep.`,
      );
    }
    const result = read();
    this.depth -= 1;
    return result;
  }

  /** Notes `node` as highlighted when every token read since `start` is. */
  finish<T extends MathNode>(start: number, node: T): T {
    let at = start;
    while (at < this.position && this.tokens[at]?.highlighted) at += 1;
    if (at === this.position) this.highlighted.add(node);
    return node;
  }
}
