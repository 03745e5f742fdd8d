export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  timeZone(): string;
  /** Calls back each minute, and when the user leaves or returns. Gives a way to stop. */
  watch(listener: (cause: 'minute' | 'left' | 'returned') => void): () => void;
}

export const timestamp = (clock: Clock): string => new Date(clock.now()).toISOString();
