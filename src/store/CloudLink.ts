import { makeObservable, observable, runInAction } from 'mobx';
import { serial } from '../helpers/serial';
import type { SecretStore } from '../services/storage/keyValue';
import type { SyncStore } from '../services/sync/syncStore';

/** Kept in secure storage, which has room even when the records' database is full. */
const OWED = 'maya.cloud-wipe-owed';

/** The way to the cloud. It outlives a wipe, and lets nothing through while one is owed there. */
export class CloudLink {
  /** A wipe could not reach the cloud copy. */
  wipeDelayed = false;
  private readonly queue = serial();

  constructor(
    private readonly cloud: SyncStore | undefined,
    private readonly secrets: SecretStore,
  ) {
    makeObservable(this, { wipeDelayed: observable });
  }

  get isConnected(): boolean {
    return this.cloud !== undefined;
  }

  async oweWipe(): Promise<void> {
    if (this.cloud) await this.secrets.set(OWED, 'yes');
  }

  /** Carries out a wipe that is owed, if the cloud can be reached. */
  async settle(): Promise<void> {
    await this.use(async () => undefined).catch(() => undefined);
  }

  use<T>(job: (cloud: SyncStore) => Promise<T>): Promise<T> {
    return this.queue(async () => {
      if (!this.cloud) throw new Error('No cloud is connected.');
      if (await this.secrets.get(OWED)) await this.wipe(this.cloud);
      return job(this.cloud);
    });
  }

  private async wipe(cloud: SyncStore): Promise<void> {
    let wiped = false;
    try {
      await cloud.wipe();
      await this.secrets.remove(OWED);
      wiped = true;
    } finally {
      runInAction(() => (this.wipeDelayed = !wiped));
    }
  }
}
