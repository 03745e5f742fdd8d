export const APP_NAME = 'Maya Calendar';
/** What a tapped widget opens. */
export const LINK_PREFIX = 'mayacalendar://';
export const HOME_PATH = 'home';
export const WIDGET_NAME = 'Today';
