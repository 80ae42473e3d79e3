/** The body of every error that the server answers with. The app translates `code`. */
export interface ErrorBody {
  code: string;
  message?: string;
  [detail: string]: unknown;
}

/** A failed call. With no answer at all (offline, or timed out) `status` is 0 and `code` is `unreachable`. */
export class ApiError extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message ?? body.code);
    this.name = 'ApiError';
    this.code = body.code;
  }

  static unreachable(): ApiError {
    return new ApiError(0, { code: 'unreachable' });
  }

  /** `field` is a dotted path into the request, such as `changes.0.mutationId`. */
  static invalid(field: string, message?: string): ApiError {
    return new ApiError(400, { code: 'invalid_request', field, message });
  }

  static unauthorized(): ApiError {
    return new ApiError(401, { code: 'unauthorized' });
  }

  static forbidden(): ApiError {
    return new ApiError(403, { code: 'forbidden' });
  }

  /** Also the answer for what belongs to someone else, so that its existence is not given away. */
  static notFound(): ApiError {
    return new ApiError(404, { code: 'not_found' });
  }
}
