/** The user's own cloud, which holds one snapshot as JSON text. A call rejects when out of reach. */
export interface SyncStore {
  push(snapshot: string): Promise<void>;
  /** Null only when the cloud is known to hold nothing. */
  pull(): Promise<string | null>;
  wipe(): Promise<void>;
}
