import type { SyncStore } from './syncStore';

/** Only iOS has a cloud that needs no sign-in of ours. */
export const platformCloud: SyncStore | undefined = undefined;
