export interface Place {
  /** The town with its region and country. */
  readonly name: string;
  readonly lat: number;
  readonly lon: number;
  readonly tzId: string;
}
