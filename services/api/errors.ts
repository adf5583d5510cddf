import type { ErrorResponse } from './generated';

function getProperty(value: unknown, name: string): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, name) : undefined;
}

/** Returns the server's own refusal inside an RTK Query error, if it sent one. */
export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  const data = getProperty(error, 'data');
  return typeof getProperty(data, 'code') === 'string' ? (data as ErrorResponse) : undefined;
}

export function getErrorCode(error: unknown): string | undefined {
  return getErrorResponse(error)?.code;
}

/** Returns the HTTP status, or undefined when no response arrived. */
export function getErrorStatus(error: unknown): number | undefined {
  const status = getProperty(error, 'status');
  return typeof status === 'number' ? status : undefined;
}

/** Returns what to tell the user about a failed call. */
export function getErrorMessage(error: unknown, isOffline: boolean): string {
  const response = getErrorResponse(error);
  if (response) return response.message;
  if (isOffline) return "You're offline. Connect and try again.";
  const status = getProperty(error, 'status');
  return status === 'FETCH_ERROR' || status === 'TIMEOUT_ERROR'
    ? "We couldn't reach Pitkaki. Check your connection and try again."
    : 'Something went wrong. Try again.';
}
