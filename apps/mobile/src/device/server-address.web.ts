/** The server serves the web build itself, so the setting is needed only in development. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? window.location.origin).replace(/\/$/, '');
