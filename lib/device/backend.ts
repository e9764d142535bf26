import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { serverAddress } from '@/lib/account/address';
import { createBackend } from '@/lib/account/backend';

function address(): string {
  const page = Platform.OS === 'web' ? window.location : undefined;
  const host = page?.hostname ?? Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return serverAddress({
    configured: process.env.EXPO_PUBLIC_SERVER_URL,
    pageOrigin: page?.origin,
    development: __DEV__ && host ? { host, port: process.env.EXPO_PUBLIC_SERVER_PORT ?? '3000' } : undefined,
  });
}

export const backend = createBackend(address);
