import * as v from 'valibot';

import { AccountEntitlement } from './entitlement';
import { Identifier } from './values';

export const SHORTEST_PASSWORD = 8;
export const RESET_CODE_DIGITS = 8;
export const RESET_CODE_MINUTES = 15;

const LONGEST_PASSWORD = 256;

// One plain mailbox: nothing that a mail header would read as a name, a list or a second line.
const MAILBOX = /^[^\s\p{C}@<>()[\],;:\\"]+@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]+$/u;

const Email = v.pipe(
  v.string('Enter your email address.'),
  v.trim(),
  v.nonEmpty('Enter your email address.'),
  v.maxLength(254, 'An email address is at most 254 characters.'),
  v.normalize('NFC'),
  v.toLowerCase(),
  v.regex(MAILBOX, 'Enter one email address, with its @ and domain.'),
);

// Keyboards differ in how they compose accents, so passwords are compared normalised.
const Password = v.pipe(
  v.string('Enter your password.'),
  v.nonEmpty('Enter your password.'),
  v.maxLength(LONGEST_PASSWORD, `A password is at most ${LONGEST_PASSWORD} characters.`),
  v.normalize('NFC'),
);

const NewPassword = v.pipe(
  Password,
  v.minLength(SHORTEST_PASSWORD, `Use at least ${SHORTEST_PASSWORD} characters for the password.`),
);

const NOT_A_CODE = `Enter the ${RESET_CODE_DIGITS}-digit code from the email.`;

const ResetCode = v.pipe(
  v.string(NOT_A_CODE),
  v.transform((typed) => typed.replace(/[\s-]/g, '')),
  v.digits(NOT_A_CODE),
  v.length(RESET_CODE_DIGITS, NOT_A_CODE),
);

export const RegisterRequest = v.object({ email: Email, password: NewPassword });
export const LoginRequest = v.object({ email: Email, password: Password });
export type Credentials = v.InferOutput<typeof LoginRequest>;

export const ResetRequest = v.object({ email: Email });

export const ResetConfirmRequest = v.object({ email: Email, code: ResetCode, password: NewPassword });
export type ResetConfirmRequest = v.InferOutput<typeof ResetConfirmRequest>;

export const DeleteAccountRequest = v.object({ password: Password });

export const SignedIn = v.object({
  token: v.string(),
  uid: v.string(),
  email: v.string(),
  entitlement: AccountEntitlement,
});
export type SignedIn = v.InferOutput<typeof SignedIn>;

export const DeletedAccountsRequest = v.object({
  uids: v.pipe(v.array(Identifier), v.minLength(1), v.maxLength(100)),
});
export const DeletedAccountsReply = v.object({ deleted: v.array(v.string()) });

export const WasDeletedRequest = v.object({ uid: Identifier });
export const WasDeletedReply = v.object({ deleted: v.boolean() });
