import type { Feature } from '../platform/context.ts';
import { credentialRoutes, readSignInMethods } from './access/credential-routes.ts';
import { accessSchema } from './access/schema.ts';
import { sweepChallenges } from './access/send-code.ts';
import { signInRoutes } from './access/sign-in.ts';
import { signUpRoutes } from './access/sign-up.ts';
import { accountRoutes } from './account-routes.ts';
import { presentUser, readCustomer } from './customers.ts';
import { listDevices, signOutElsewhere } from './devices.ts';
import { identitySchema } from './schema.ts';

export const identity: Feature = {
  migrations: { '040-identity': identitySchema, '041-access': accessSchema },
  routes: [...accountRoutes, ...signUpRoutes, ...signInRoutes, ...credentialRoutes],
  dueWork: [sweepChallenges],
  async erase(books, userId) {
    await signOutElsewhere(books, userId);
    await books.db.deleteFrom('passkeys').where('userId', '=', userId).execute();
  },
  exportData: async ({ db, clock }, userId) => ({
    profile: presentUser(await readCustomer(db, userId), clock.now()),
    devices: await listDevices(db, userId),
    signInMethods: await readSignInMethods(db, userId),
  }),
};
