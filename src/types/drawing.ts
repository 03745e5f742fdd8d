/** The colours of a drawing: its lines, its field and the band of its frame. */
export interface Inks {
  readonly line: string;
  readonly field: string;
  readonly band: string;
}

export interface Shape {
  /** SVG path data. */
  readonly d: string;
  readonly fill?: keyof Inks;
  /** The width of its outline; none if absent. */
  readonly stroke?: number;
}

/** A picture that the screen, the PDF, the widgets and the icons all draw from. */
export interface Drawing {
  /** Left, top, width and height. */
  readonly box: readonly [number, number, number, number];
  readonly shapes: readonly Shape[];
  /** What a screen reader says for it. */
  readonly label: string;
}
