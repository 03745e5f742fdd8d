/** A text, with one bit set for each run of three characters in it. */
export interface Searchable {
  readonly text: string;
  readonly marks: Uint8Array;
}

/** A full reflection sets about a fifth of these. */
const BITS = 4096;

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

/** Whether the text holds a term. The marks rule out most texts without reading them. */
export function holds({ text, marks }: Searchable, term: string): boolean {
  for (let at = 0; at < term.length - 2; at++) {
    const bit = bitAt(term, at);
    if (((marks[bit >> 3] ?? 0) & (1 << (bit & 7))) === 0) return false;
  }
  return text.includes(term);
}
