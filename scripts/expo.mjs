// Runs Expo's command line with no telemetry and no calls to its servers.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const headless = process.stdout.isTTY ? {} : { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' };
const env = { EXPO_OFFLINE: '1', ...headless, ...process.env, EXPO_NO_TELEMETRY: '1' };
const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

process.exit(
  spawnSync(process.execPath, [cli, ...process.argv.slice(2)], { stdio: 'inherit', env }).status ??
    1,
);
