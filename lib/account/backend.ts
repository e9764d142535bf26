import {
  type Credentials,
  DeletedAccountsReply,
  type Diagnostic,
  EntitlementReply,
  LogoReply,
  Problem,
  PROTOCOL,
  PullReply,
  type PushedRecord,
  PushReply,
  type Receipt,
  type ResetConfirmRequest,
  SignedIn,
  type UnfinishedUpload,
  WasDeletedReply,
} from '@calc/contract';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import * as v from 'valibot';

import { ServerError, unreadableReply } from './server-error';

/** Who a call is for. Each call carries its own token, so none can go out under a later sign-in. */
export type Caller = { token: string; signal?: AbortSignal };

type Request = Omit<AxiosRequestConfig, 'signal'> & Partial<Caller>;

/** The second is for calls that can move up to a megabyte on a weak signal. */
const TIMEOUTS = { brief: 15_000, transfer: 60_000 };

const NoContent = v.literal('');

function refusalFrom({ status, data, headers }: AxiosResponse): ServerError {
  const message = v.is(Problem, data)
    ? data.message
    : `The server had a problem (${status}). Try again shortly.`;
  // Retry-After is a number of seconds or a date.
  const after = String(headers['retry-after']);
  const wait = /^\d+$/.test(after) ? Number(after) * 1000 : Date.parse(after) - Date.now();
  return new ServerError(status, message, wait > 0 ? wait : 0);
}

/** Every route of the app's own server. A call fails only with a ServerError. */
export function createBackend(address: () => string, { brief, transfer } = TIMEOUTS) {
  async function send({ token, headers, ...request }: Request): Promise<AxiosResponse> {
    const response = await axios
      .request({
        baseURL: address(),
        timeout: brief,
        validateStatus: null,
        headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
        ...request,
      })
      .catch(() => {
        throw new ServerError(null, "Can't reach the server. Check your connection and try again.");
      });
    if (response.status >= 300) throw refusalFrom(response);
    return response;
  }

  async function call<Schema extends v.GenericSchema>(schema: Schema, request: Request) {
    const reply = v.safeParse(schema, (await send(request)).data, { abortEarly: true });
    if (!reply.success) throw unreadableReply();
    return reply.output;
  }

  return {
    register: (data: Credentials) => call(SignedIn, { method: 'POST', url: '/auth/register', data }),
    logIn: (data: Credentials) => call(SignedIn, { method: 'POST', url: '/auth/login', data }),
    logOut: (caller: Caller) => call(NoContent, { ...caller, method: 'POST', url: '/auth/logout', data: {} }),
    askForResetCode: (email: string) =>
      call(NoContent, { method: 'POST', url: '/auth/reset', data: { email } }),
    resetPassword: (data: ResetConfirmRequest) =>
      call(NoContent, { method: 'POST', url: '/auth/reset/confirm', data }),
    deleteAccount: (caller: Caller, password: string) =>
      call(NoContent, { ...caller, method: 'DELETE', url: '/account', data: { password } }),
    deletedAccounts: (caller: Caller, uids: string[]) =>
      call(DeletedAccountsReply, { ...caller, method: 'POST', url: '/accounts/deleted', data: { uids } }),
    wasDeleted: (uid: string) =>
      call(WasDeletedReply, { method: 'POST', url: '/auth/deleted', data: { uid } }),

    sendReceipt: (caller: Caller, receipt: Receipt | null) =>
      call(EntitlementReply, {
        ...caller,
        method: 'PUT',
        url: '/entitlement',
        data: { receipt, protocol: PROTOCOL },
      }),
    push: (caller: Caller, records: PushedRecord[], unfinished?: UnfinishedUpload) =>
      call(PushReply, {
        ...caller,
        method: 'POST',
        url: '/sync/push',
        data: { records, unfinished, protocol: PROTOCOL },
        timeout: transfer,
      }),
    pull: (caller: Caller, since: string) =>
      call(PullReply, { ...caller, url: '/sync/pull', params: { since }, timeout: transfer }),

    /** An empty image clears the logo. */
    putLogo: (caller: Caller, image: Uint8Array) =>
      call(LogoReply, {
        ...caller,
        method: 'PUT',
        url: '/media/logo',
        // Copied, since axios would send the whole buffer behind a view.
        data: new Uint8Array(image).buffer,
        headers: { 'Content-Type': 'application/octet-stream' },
        timeout: transfer,
      }),
    async getLogo(caller: Caller): Promise<Uint8Array> {
      const reply = await send({
        ...caller,
        url: '/media/logo',
        responseType: 'arraybuffer',
        timeout: transfer,
      });
      return new Uint8Array(reply.data);
    },

    sendDiagnostic: (data: Diagnostic) => call(NoContent, { method: 'POST', url: '/diagnostics', data }),
  };
}

export type Backend = ReturnType<typeof createBackend>;
