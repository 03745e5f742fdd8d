/** The remainder of a ÷ b, never negative: mod(-1, 20) is 19. */
export const mod = (a: number, b: number): number => a - b * Math.floor(a / b);

/** a ÷ b rounded down, towards minus infinity. */
export const floorDiv = (a: number, b: number): number => Math.floor(a / b);

/** The item that a count lands on when it runs round a list. */
export const cyclic = <T>(items: readonly T[], count: number): T =>
  items[mod(count, items.length)] as T;
