const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

/** @typedef {import('expo/config-plugins').ConfigPlugin} Plugin */

/** Android's default of 6 MB is less than ten years of reflections. See docs/storage.md. */
const STORAGE_MB = 200;

/** @type {Plugin} */
const withStorageCap = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MB),
    );
    return mod;
  });

/**
 * The expo-widgets plugin always adds the push entitlement and Live Activities; we use neither.
 * @type {Plugin}
 */
const withoutPush = (config) =>
  withInfoPlist(
    withEntitlementsPlist(config, (mod) => {
      delete mod.modResults['aps-environment'];
      return mod;
    }),
    (mod) => {
      delete mod.modResults.NSSupportsLiveActivities;
      delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
      return mod;
    },
  );

const NETWORK_RULES = {
  // Remote AI may use plain http on this device, and nowhere else.
  main: '<domain-config cleartextTrafficPermitted="true"><domain>localhost</domain><domain>127.0.0.1</domain><domain>::1</domain></domain-config>',
  // A debug build loads its script from the development server.
  debug: '<base-config cleartextTrafficPermitted="true"/>',
  debugOptimized: '<base-config cleartextTrafficPermitted="true"/>',
};

/** @type {Plugin} */
const withLoopbackHttp = (config) =>
  withDangerousMod(
    withAndroidManifest(config, (mod) => {
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$[
        'android:networkSecurityConfig'
      ] = '@xml/network_rules';
      return mod;
    }),
    [
      'android',
      (mod) => {
        for (const [variant, rule] of Object.entries(NETWORK_RULES)) {
          const folder = path.join(
            mod.modRequest.platformProjectRoot,
            'app/src',
            variant,
            'res/xml',
          );
          mkdirSync(folder, { recursive: true });
          writeFileSync(
            path.join(folder, 'network_rules.xml'),
            `<network-security-config>${rule}</network-security-config>\n`,
          );
        }
        return mod;
      },
    ],
  );

/**
 * List it first in app.json: the first plugin's changes are applied last.
 * @type {Plugin}
 */
module.exports = (config) => withPlugins(config, [withStorageCap, withoutPush, withLoopbackHttp]);
