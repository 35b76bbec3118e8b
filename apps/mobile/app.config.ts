import type { ConfigContext } from 'expo/config';

/** Adds to app.json what depends on the deployment. */
export default function configure({ config }: ConfigContext): ConfigContext['config'] {
  const server = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (server.startsWith('https://')) {
    // iOS offers an app only the passkeys of the hosts that it names.
    const associatedDomains = [`webcredentials:${new URL(server).hostname}`];
    // Without its Firebase file, an Android build gets no push token.
    const googleServicesFile = process.env.GOOGLE_SERVICES_JSON;
    return {
      ...config,
      ios: { ...config.ios, associatedDomains },
      android: { ...config.android, googleServicesFile },
    };
  }
  if (['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE ?? '')) {
    throw new Error("A release build needs EXPO_PUBLIC_API_URL set to the server's https:// address.");
  }
  return config;
}
