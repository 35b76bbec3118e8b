import { randomUUID } from 'node:crypto';
import type { BodyOf, Challenge, CodeAnswer, Device, SignedIn, User } from '@naira/contract';
import type { Client } from '@naira/contract/client';
import { randomDigits } from '../platform/ids.ts';
import { photoForm } from './photos.ts';
import type { SandboxDriver } from './sandbox-driver.ts';

export const PASSWORD = 'yam pepper lantern';

export const newPhone = (): string => `+234813${randomDigits(7)}`;
export const newDevice = (name = 'Tecno Spark'): Device => ({ key: randomUUID(), name });
export const answerTo = ({ challengeId, sandboxCode = '' }: Challenge): CodeAnswer => ({
  challengeId,
  code: sandboxCode,
});

export interface Newcomer extends SignedIn {
  api: Client;
  device: Device;
  verify(changes?: Partial<BodyOf<'POST /v1/kyc'>>): Promise<User>;
}

/** Signs up through the public routes, as far as the password. */
export async function signUp(
  server: SandboxDriver,
  changes: Partial<BodyOf<'POST /v1/auth/sign-up'>> = {},
): Promise<Newcomer> {
  const applicant = {
    phone: newPhone(),
    firstName: 'Ọláolúwa',
    lastName: 'Bello',
    email: 'ola@example.com',
    ...changes,
  };
  const challenge = await server.api('POST /v1/auth/sign-up', { body: applicant });
  const device = newDevice();
  const signedIn = await server.api('POST /v1/auth/sign-up/finish', {
    body: { ...answerTo(challenge), device, password: PASSWORD },
  });
  const api = server.clientFor(signedIn.accessToken);
  return {
    ...signedIn,
    api,
    device,
    async verify(identity) {
      const { id: selfieId } = await api('POST /v1/uploads', {
        query: { purpose: 'selfie' },
        form: await photoForm(),
      });
      const usual = {
        idType: 'bvn',
        idNumber: `${randomDigits(7)}7777`,
        birthDate: '1994-03-25',
        selfieId,
      } as const;
      return api('POST /v1/kyc', { body: { ...usual, ...identity } });
    },
  };
}

/** Signs in with the password, answering the code if the device is new. */
export async function signIn(
  server: SandboxDriver,
  phone: string,
  password = PASSWORD,
  device = newDevice(),
): Promise<Client> {
  const { signedIn, challenge } = await server.api('POST /v1/auth/sign-in', {
    body: { phone, credential: { password }, device },
  });
  const finished = challenge
    ? await server.api('POST /v1/auth/sign-in/finish', { body: { ...answerTo(challenge), device } })
    : signedIn;
  return server.clientFor(finished?.accessToken ?? '');
}
