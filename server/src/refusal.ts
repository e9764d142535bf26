import * as v from 'valibot';

/** A 4xx reply. The app shows its message as it stands. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export const signedOut = (): Refusal => new Refusal(401, 'signed_out', 'Sign in again to go on.');

/** Checks part of a request against its schema in the contract. */
export function read<Schema extends v.GenericSchema>(schema: Schema, input: unknown): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue);
  const cause = issue.type === 'object' ? 'This is missing, or is not a JSON object.' : issue.message;
  throw new Refusal(400, 'invalid_request', `${field ?? 'body'}: ${cause}`);
}
