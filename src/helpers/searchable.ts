/** A text, with one bit set for each run of three characters in it. */
export interface Searchable {
  readonly text: string;
  readonly marks: Uint8Array;
}

/** A full reflection sets about a tenth of these. */
const BITS = 8192;

const bitAt = (text: string, at: number): number =>
  (text.charCodeAt(at) * 961 + text.charCodeAt(at + 1) * 31 + text.charCodeAt(at + 2)) % BITS;

export function searchable(text: string): Searchable {
  const marks = new Uint8Array(BITS / 8);
  for (let at = 0; at < text.length - 2; at++) {
    const bit = bitAt(text, at);
    marks[bit >> 3] = (marks[bit >> 3] ?? 0) | (1 << (bit & 7));
  }
  return { text, marks };
}

/** A test for texts that hold all the terms. The marks rule out most without reading them. */
export function holdingAll(terms: readonly string[]): (within: Searchable) => boolean {
  // The letters typed last are the likeliest to rule a text out, so they are tried first.
  const bits = terms
    .flatMap((term) => Array.from({ length: term.length - 2 }, (_, at) => bitAt(term, at)))
    .reverse();
  return ({ text, marks }) => {
    for (const bit of bits) if (!((marks[bit >> 3] ?? 0) & (1 << (bit & 7)))) return false;
    return terms.every((term) => text.includes(term));
  };
}
