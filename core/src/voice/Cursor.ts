import { parseSpokenNumber, type SpokenNumber } from './numbers/spokenNumber';
import type { Span } from './phrase';
import { matchTerm, tokenizeText, type Token } from './tokenizer';
import type { Term } from './vocabulary/types';

/**
 * Consumes tokens. A rule named `read…` returns their value or undefined, and one named `accept…`
 * whether they match. A failed rule may leave the cursor anywhere, so callers that go on use
 * `attempt` or `matches`. A function named `isAt…` consumes nothing.
 */
type Rule<T> = (cursor: Cursor) => T | undefined;

/** A position in a tokenized text. */
export class Cursor {
  index = 0;
  readonly tokens: Token[];
  private readonly text: string;
  private readonly numbers: (SpokenNumber | undefined)[];

  constructor(text: string) {
    this.text = text;
    this.tokens = tokenizeText(text);
    this.numbers = this.tokens.map((_, index) => parseSpokenNumber(this.tokens, index));
  }

  get token(): Token | undefined {
    return this.tokens[this.index];
  }

  /** The number that starts here. */
  get number(): SpokenNumber | undefined {
    return this.numbers[this.index];
  }

  /** The text of `span` as it was written. */
  getText({ start, end }: Span): string {
    if (start >= end) return '';
    return this.text.slice(this.tokens[start]?.startOffset, this.tokens[end - 1]?.endOffset);
  }

  moveTo(index: number): this {
    this.index = index;
    return this;
  }

  isAt(term: Term): boolean {
    return matchTerm(this.tokens, this.index, term) !== undefined;
  }

  isAtAny(terms: Term[]): boolean {
    const ownTerms = this.tokens[this.index]?.lexiconEntry?.terms;
    return ownTerms?.some((term) => terms.includes(term) && this.isAt(term)) ?? false;
  }

  /** Consumes an expression of `term`, if one starts here. */
  accept(term: Term): boolean {
    const expression = matchTerm(this.tokens, this.index, term);
    if (expression) this.index += expression.keys.length;
    return expression !== undefined;
  }

  acceptKind(kind: Token['kind']): boolean {
    const isMatch = this.token?.kind === kind;
    if (isMatch) this.index++;
    return isMatch;
  }

  readNumber(): SpokenNumber | undefined {
    const number = this.numbers[this.index];
    if (number) this.index = number.end;
    return number;
  }

  /** Runs `rule`, and rewinds if it does not match. */
  attempt<T>(rule: Rule<T>): T | undefined {
    const start = this.index;
    const result = rule(this);
    if (result === undefined || result === false) this.index = start;
    return result;
  }

  /** Whether `rule` matches here. Consumes nothing. */
  matches(rule: Rule<unknown>): boolean {
    const start = this.index;
    const result = rule(this);
    this.index = start;
    return result !== undefined && result !== false;
  }
}
