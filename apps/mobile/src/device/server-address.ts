/** Set when the app is built. The default reaches a server on the developer's own machine. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(/\/$/, '');

// iOS would still allow plain HTTP on a local network.
if (!__DEV__ && !SERVER_URL.startsWith('https://')) {
  throw new Error('This release build was made without an https:// address in EXPO_PUBLIC_API_URL.');
}
