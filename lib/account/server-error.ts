import { causeOf, ExplainedError } from '@/lib/failure';

/** A call to the backend that did not succeed. */
export class ServerError extends ExplainedError {
  /** The HTTP status, or null when no usable reply came. */
  readonly status: number | null;
  readonly retryAfterMs: number;

  constructor(status: number | null, message: string, retryAfterMs = 0) {
    super(message);
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

export const unreadableReply = (): ServerError =>
  new ServerError(null, "The server's reply couldn't be read. This Wi-Fi may need a sign-in first.");

export const hasStatus = (error: unknown, ...statuses: number[]): error is ServerError =>
  error instanceof ServerError && statuses.some((status) => status === error.status);

/** Apart from the server, the only thing that an account or a sync can fail on is the device's storage. */
export const explainFailure = (error: unknown): string =>
  causeOf(error, "This device's storage couldn't be used. Free some space and try again.");
