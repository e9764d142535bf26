// Runs Expo with the server beside it. Arguments go to `expo start`.
import concurrently from 'concurrently';

const options = process.argv.slice(2);
const port = process.env.PORT || '3000';
// A phone on the same network reaches the server just as it reaches Expo, so --localhost keeps both private.
const host = options.some((option) => option.endsWith('localhost')) ? '127.0.0.1' : '0.0.0.0';

const { result } = concurrently(
  [
    {
      command: 'node --require tsx/cjs server/src/main.ts',
      env: { HOST: host, CORS_ORIGIN: '*', LOG_LEVEL: 'warn', ...process.env, PORT: port },
    },
    { command: 'node scripts/expo.mjs start {@}', env: { EXPO_PUBLIC_SERVER_PORT: port } },
  ],
  // Raw leaves Expo the terminal, for its QR code and keys.
  {
    raw: true,
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
    additionalArguments: options,
  },
);
result.catch(() => (process.exitCode = 1));
