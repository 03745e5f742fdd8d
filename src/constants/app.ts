import manifest from '../../app.json';

export const APP_NAME = manifest.expo.name;
export const APP_VERSION = manifest.expo.version;
/** What a tapped widget opens. */
export const LINK_PREFIX = `${manifest.expo.scheme}://`;
export const HOME_PATH = 'home';
export const WIDGET_NAME = 'Today';
