import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { sendErrorPage } from '../pages/sendPage';
import { ApiError, createInvalidError } from './errors';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const fields: Record<string, string> = {};
    for (const issue of error.validation) {
      fields[issue.instancePath.slice(1).replaceAll('/', '.')] ??= issue.message ?? 'Check this.';
    }
    return createInvalidError(fields);
  }
  if (error.statusCode === 413) {
    return new ApiError(413, 'tooLarge', 'That is too large. The limit is 25 MB for a file and 1 MB for a form.');
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'malformed', 'That request could not be read. Check it and send it again.');
  }
  return new ApiError(500, 'serverError', 'Something went wrong at our end. Try again in a moment.');
}

/** Answers a browser navigation with a page and every other request with JSON. */
export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const apiError = toApiError(error);
  if (apiError.statusCode >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  reply.status(apiError.statusCode);
  return request.headers.accept?.includes('text/html')
    ? sendErrorPage(reply, apiError.message)
    : reply.send(apiError.body);
}
