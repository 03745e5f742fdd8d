export interface Widgets {
  /** Gives the widgets the days from this moment on, in a time zone. */
  publish(now: number, timeZone: string): Promise<void>;
  clear(): Promise<void>;
}
