import { ServerError } from './server-error';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export type AddressSources = {
  /** EXPO_PUBLIC_SERVER_URL, as it was when the app was built. */
  configured?: string;
  /** Where the web build was loaded from. */
  pageOrigin?: string;
  /** In development only: the machine that Expo runs on, and the server's port there. */
  development?: { host: string; port: string };
};

/** Where the backend is. Throws rather than let a release send credentials in the clear. */
export function serverAddress({ configured, pageOrigin, development }: AddressSources): string {
  if (development) return configured || `http://${development.host}:${development.port}`;
  const address = configured || pageOrigin;
  if (!address) throw new ServerError(null, 'This build of the app was made without a sync server.');
  const { protocol, hostname } = new URL(address);
  if (protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(hostname))) return address;
  throw new ServerError(null, `Nothing was sent: the server at ${hostname} does not use HTTPS.`);
}
