/** Thrown instead of writing over a record that cannot be read. */
export class RecordHeld extends Error {}

const FULL = /quota|disk is full|SQLITE_FULL|no space|enough space|out of space|Code=640/i;

/** What to tell the user about a write that failed. */
export function saveProblem(error: unknown): string {
  if (error instanceof RecordHeld) {
    return 'Not saved: an unreadable record is in the way. Set it aside in Settings, then try again. What you entered is still here.';
  }
  return FULL.test(String(error))
    ? 'Not saved: storage is full. Free some space, then try again. What you entered is still here.'
    : 'Not saved: this device refused the write. What you entered is still here, so please try again.';
}

/** Runs a save, and gives the message for the user if it failed. */
export const problemOf = (save: Promise<unknown>): Promise<string | undefined> =>
  save.then(() => undefined, saveProblem);
