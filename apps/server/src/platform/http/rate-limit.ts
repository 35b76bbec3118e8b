import rateLimit from '@fastify/rate-limit';
import { Refusal } from '@naira/contract';
import { MINUTE_MS } from '@naira/rules';
import type { FastifyInstance } from 'fastify';
import { isLoopbackAddress } from '../attempts.ts';
import { personOf } from './gate.ts';

const PER_PERSON = 1200;
/** Generous, because a Nigerian carrier puts many customers behind one address. */
const PER_ADDRESS = 12_000;
const NO_COUNT_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

/** Requests a minute, counted by each node. Limits that guard a secret are shared instead: see `spendAttempt`. */
export async function limitRates(server: FastifyInstance): Promise<void> {
  await server.register(rateLimit, {
    // The first hook after the caller is known.
    hook: 'preParsing',
    timeWindow: MINUTE_MS,
    cache: 50_000,
    keyGenerator: (request) => personOf(request.caller) ?? request.ip,
    max: (request) => (personOf(request.caller) ? PER_PERSON : PER_ADDRESS),
    allowList: (request) => !personOf(request.caller) && isLoopbackAddress(request.ip),
    addHeadersOnExceeding: NO_COUNT_HEADERS,
    errorResponseBuilder: () =>
      new Refusal('rate_limited', 'Too many requests. Wait a minute and try again.'),
  });
}
