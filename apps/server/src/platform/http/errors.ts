import { Closed, Instant, OneOf, REFUSAL_STATUSES, Refusal } from '@naira/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import Type from 'typebox';

export const BODY_LIMIT_BYTES = 64 * 1024;

export const RefusalBody = Closed({
  error: Closed({
    code: OneOf(Object.keys(REFUSAL_STATUSES)),
    message: Type.String(),
    field: Type.Optional(Type.String()),
    attemptsLeft: Type.Optional(Type.Integer()),
    lockedUntil: Type.Optional(Instant),
    retryAt: Type.Optional(Instant),
    feeKobo: Type.Optional(Type.Integer()),
    blockers: Type.Optional(Type.Array(Closed({ code: Type.String(), message: Type.String() }))),
  }),
});

/** The one place where a failure becomes HTTP. An unexpected one is logged, and its text never leaves. */
export function sendError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const refusal = error instanceof Refusal ? error : refusalFromFastify(error);
  reply.type('application/json').removeHeader('content-disposition');
  if (refusal) {
    const { code, message, details } = refusal;
    return reply.code(REFUSAL_STATUSES[code]).send({ error: { code, message, ...details } });
  }
  request.log.error({ err: error }, 'A request failed');
  return reply.code(500).send({
    error: {
      code: 'server_error',
      message: `Something went wrong on our side. Quote ${request.id} to support.`,
    },
  });
}

function refusalFromFastify({ statusCode = 500, message }: FastifyError): Refusal | undefined {
  if (statusCode >= 500) return undefined;
  if (statusCode === 413)
    return new Refusal('too_large', `A request can be at most ${BODY_LIMIT_BYTES / 1024} kB.`);
  if (statusCode === 415)
    return new Refusal('invalid_input', 'Send the body as JSON, with content-type: application/json.');
  if (statusCode === 404) return new Refusal('not_found', 'There is nothing at this address.');
  return new Refusal('invalid_input', `The request could not be read: ${message}`);
}
