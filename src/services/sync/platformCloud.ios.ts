import { TurboModuleRegistry } from 'react-native';
import { CloudStorage, CloudStorageScope } from 'react-native-cloud-storage';
import type { SyncStore } from './syncStore';

const FILE = 'maya-calendar.json';
/** What iOS lists in place of a file that has not downloaded. */
const PLACEHOLDER = `.${FILE}.icloud`;
/** Private to the app, and hidden from the Files app. */
const SCOPE = CloudStorageScope.AppData;

async function listing(): Promise<string[]> {
  if (!(await CloudStorage.isCloudAvailable())) throw new Error('iCloud is not available.');
  return CloudStorage.readdir('/', SCOPE);
}

/** Whether the file is on the device. One that is only in iCloud is asked for, and the call fails. */
async function isDownloaded(): Promise<boolean> {
  const names = await listing();
  if (names.includes(PLACEHOLDER)) {
    await CloudStorage.triggerSync(`/${FILE}`, SCOPE);
    throw new Error('The iCloud copy has not downloaded yet.');
  }
  return names.includes(FILE);
}

const iCloud: SyncStore = {
  pull: async () => ((await isDownloaded()) ? CloudStorage.readFile(`/${FILE}`, SCOPE) : null),

  async push(snapshot) {
    await isDownloaded();
    await CloudStorage.writeFile(`/${FILE}`, snapshot, SCOPE);
  },

  async wipe() {
    for (const name of await listing()) {
      if (name === FILE || name === PLACEHOLDER) await CloudStorage.unlink(`/${name}`, SCOPE);
    }
  },
};

export const platformCloud = TurboModuleRegistry.get('CloudStorageCloudKit') ? iCloud : undefined;
