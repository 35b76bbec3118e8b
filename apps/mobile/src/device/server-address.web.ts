/** The server serves the web build itself. In development Expo does, from another port. */
const USUAL_URL = __DEV__ ? 'http://localhost:3000' : window.location.origin;

export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? USUAL_URL).replace(/\/$/, '');
