/** Set when the app is built. The default reaches a server on the developer's own machine. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(/\/$/, '');
