import type { Problem } from '@calc/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { Refusal } from './refusal';

function fromFastify(
  { code, statusCode = 500, message }: FastifyError,
  request: FastifyRequest,
): Refusal | null {
  if (statusCode >= 500) return null;
  if (statusCode === 413) {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    return new Refusal(413, 'too_large', `The request is over this route's limit of ${kilobytes} kB.`);
  }
  if (statusCode === 415) return new Refusal(415, 'wrong_content_type', 'Send the body as application/json.');
  if (code?.endsWith('_JSON_BODY')) return new Refusal(400, 'invalid_json', 'The body is not valid JSON.');
  return new Refusal(statusCode, 'invalid_request', message);
}

/** Answers every failure in the contract's form. */
export function replyWithProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = error instanceof Refusal ? error : fromFastify(error, request);
  if (!refusal) request.log.error({ err: error }, 'request failed');
  const problem: Problem = {
    code: refusal?.code ?? 'server_error',
    message: refusal?.message ?? 'The server had a problem. Try again shortly.',
  };
  const locked = String(error.code).startsWith('SQLITE_BUSY');
  void reply.code(refusal?.status ?? (locked ? 503 : 500)).send(problem);
}
