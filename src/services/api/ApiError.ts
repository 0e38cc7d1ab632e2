import { AxiosError } from 'axios';

export interface ApiFieldError {
  /** Dotted path in the request body, for example `items.0.quantity`. */
  field: string;
  message: string;
}

interface ProblemDetails {
  code: string;
  detail: string;
  errors?: ApiFieldError[];
  meta?: Record<string, unknown>;
}

const UNREACHABLE_CODE = 'server_unreachable';
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong on our side. Try again in a moment.';
const GATEWAY_STATUSES = [502, 503, 504];

/** A failed API request. `message` is written for the user. */
export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: ApiFieldError[];
  readonly meta: Record<string, unknown>;

  /** @param status The HTTP status, or null if no response arrived. */
  constructor(
    readonly status: number | null,
    problem: ProblemDetails,
  ) {
    super(problem.detail);
    this.name = 'ApiError';
    this.code = problem.code;
    this.fieldErrors = problem.errors ?? [];
    this.meta = problem.meta ?? {};
  }

  get isUnreachable(): boolean {
    return this.code === UNREACHABLE_CODE;
  }
}

function isProblemDetails(body: unknown): body is ProblemDetails {
  return typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
}

export function toApiError({ response, code }: AxiosError): ApiError {
  if (response && isProblemDetails(response.data)) {
    return new ApiError(response.status, response.data);
  }
  if (response && !GATEWAY_STATUSES.includes(response.status)) {
    return new ApiError(response.status, {
      code: 'unexpected_response',
      detail: UNEXPECTED_ERROR_MESSAGE,
    });
  }
  const cause =
    code === AxiosError.ECONNABORTED
      ? 'Tillwell took too long to answer.'
      : 'We can’t reach Tillwell.';
  return new ApiError(response?.status ?? null, {
    code: UNREACHABLE_CODE,
    detail: `${cause} Check your connection and try again.`,
  });
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
