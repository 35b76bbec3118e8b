import type { PhotoPurpose, ResponseOf, RouteName } from '@naira/contract';
import {
  type ClientOptions,
  Refusal,
  type RequestArguments,
  Unreachable,
  createClient,
  topicOf,
} from '@naira/contract/client';
import type { Photo } from '../device/photo-types';
import { photoForm } from '../device/photos';
import { SERVER_URL } from '../device/server-address';
import { followServerTime } from '../state/clock';
import { session } from '../state/session';
import { refreshTopics } from './query-client';
import { probeServer } from './reachability';
import { forgetSignIn, renewSignIn } from './sign-in';

export const clientOptions: ClientOptions = {
  baseUrl: SERVER_URL,
  accessToken: () => session.tokens?.accessToken,
  renewSignIn,
  onServerTime: followServerTime,
};

const client = createClient(clientOptions);

/** Calls a route once. Screens read with `useApi` and write with `change`. */
export async function api<Name extends RouteName>(
  name: Name,
  ...request: RequestArguments<Name>
): Promise<ResponseOf<Name>> {
  try {
    return await client(name, ...request);
  } catch (error) {
    if (error instanceof Unreachable) void probeServer();
    throw error;
  }
}

/** Calls a route that changes something, then reads its topic again, so that lists show the change. */
export async function change<Name extends RouteName>(
  name: Name,
  ...request: RequestArguments<Name>
): Promise<ResponseOf<Name>> {
  const response = await api(name, ...request);
  void refreshTopics([topicOf(name)]);
  return response;
}

/** Answers the id by which another request names the photo. */
export async function uploadPhoto(photo: Photo, purpose: PhotoPurpose): Promise<string> {
  const { id } = await api('POST /v1/uploads', { query: { purpose }, form: await photoForm(photo) });
  return id;
}

const LOG_OUT_WAIT_MS = 3000;

/** Wipes the phone even when the server cannot be told: the sign-in's only tokens go with it. */
export async function logOut(): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), LOG_OUT_WAIT_MS);
  await client('POST /v1/auth/log-out', { signal: controller.signal }).catch(() => undefined);
  clearTimeout(timer);
  forgetSignIn();
}

/** Words fit to show a customer, for anything that was thrown. */
export function messageOf(error: unknown): string {
  return error instanceof Refusal || error instanceof Unreachable
    ? error.message
    : 'Something went wrong. Please try again.';
}
