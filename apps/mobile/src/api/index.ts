export { api, change, logOut, messageOf, uploadPhoto } from './client';
export { type AppConfig, useConfig, useIsSandbox } from './config';
export { IsInSight, type Pages, listedItems, primeApi, useApi, useApiPages } from './hooks';
export { refreshEverything, refreshTopics } from './query-client';
export { forgetSignIn, signIn } from './sign-in';
export { unlockWithPin } from './unlock-with-pin';
