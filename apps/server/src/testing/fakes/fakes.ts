import type { Environment } from '../../platform/settings.ts';
import { DOJAH_KEYS, fakeDojah } from './fake-dojah.ts';
import { FLUTTERWAVE_KEY, type FakeFlutterwave, fakeFlutterwave } from './fake-flutterwave.ts';
import type { FakeHttp } from './fake-http.ts';
import {
  type FakeExpo,
  type FakeMail,
  type FakeTermii,
  TERMII_KEY,
  fakeExpo,
  fakeMail,
  fakeTermii,
} from './fake-messaging.ts';
import { type FakePairgate, PAIRGATE_KEY, fakePairgate } from './fake-pairgate.ts';
import { type FakeVtpass, VTPASS_KEYS, fakeVtpass } from './fake-vtpass.ts';

export interface Fakes {
  flutterwave: FakeFlutterwave;
  vtpass: FakeVtpass;
  pairgate: FakePairgate;
  dojah: FakeHttp;
  termii: FakeTermii;
  expo: FakeExpo;
  mail: FakeMail;
  /** Every provider setting, pointed at the fakes. */
  env: Environment;
  close(): Promise<void>;
}

/** Every provider, on loopback. They are written from the providers' documents, and prove nothing about the real ones. */
export async function startFakes(now: () => Date = () => new Date()): Promise<Fakes> {
  const all = {
    flutterwave: await fakeFlutterwave(now),
    vtpass: await fakeVtpass(now),
    pairgate: await fakePairgate(),
    dojah: await fakeDojah(),
    termii: await fakeTermii(),
    expo: await fakeExpo(),
    mail: await fakeMail(),
  };
  return {
    ...all,
    env: {
      FLUTTERWAVE_URL: all.flutterwave.url,
      FLUTTERWAVE_SECRET_KEY: FLUTTERWAVE_KEY,
      FLUTTERWAVE_WEBHOOK_HASH: 'flutterwave-hash-for-tests-only-0123456789',
      VTPASS_URL: all.vtpass.url,
      VTPASS_API_KEY: VTPASS_KEYS.api,
      VTPASS_PUBLIC_KEY: VTPASS_KEYS.public,
      VTPASS_SECRET_KEY: VTPASS_KEYS.secret,
      PAIRGATE_URL: all.pairgate.url,
      PAIRGATE_API_KEY: PAIRGATE_KEY,
      PAIRGATE_WEBHOOK_SECRET: 'pairgate-secret-for-tests-only-0123456789',
      NECO_PRICE_NAIRA: '2,100',
      DOJAH_URL: all.dojah.url,
      DOJAH_APP_ID: DOJAH_KEYS.appId,
      DOJAH_SECRET_KEY: DOJAH_KEYS.secret,
      TERMII_URL: all.termii.url,
      TERMII_API_KEY: TERMII_KEY,
      TERMII_SENDER_ID: 'NairaWallet',
      SMTP_URL: all.mail.url,
      EMAIL_FROM: 'Naira Wallet <alerts@example.com>',
      EXPO_PUSH_URL: all.expo.url,
    },
    close: async () => void (await Promise.all(Object.values(all).map((fake) => fake.close()))),
  };
}
