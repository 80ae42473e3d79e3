import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ApiError } from '../../src/api/ApiError';

const CODE_OF_STATUS: Record<number, string> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};

/** Answers every failure as `{code, …}`. The cause of a fault of ours goes to the log, never to the caller. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error, request);
  if (!refusal) request.log.error({ err: error, req: request }, 'request failed');
  reply.code(refusal?.status ?? 500).send(refusal?.body ?? { code: 'server_error' });
}

function asRefusal(error: FastifyError, request: FastifyRequest): ApiError | undefined {
  if (error instanceof ApiError) return error;

  const issue = hasZodFastifySchemaValidationErrors(error) && error.validation[0];
  if (issue) return ApiError.invalid(issue.instancePath.slice(1).replaceAll('/', '.'), issue.message);

  const { statusCode = 500, message } = error;
  if (statusCode >= 500) return undefined;
  const limit = error.code === 'FST_ERR_CTP_BODY_TOO_LARGE' && { maxBytes: request.routeOptions.bodyLimit };
  return new ApiError(statusCode, {
    code: CODE_OF_STATUS[statusCode] ?? 'invalid_request',
    message,
    ...limit,
  });
}
