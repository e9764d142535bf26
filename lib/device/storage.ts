import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValue } from '@/lib/storage/key-value';

export const deviceStorage: KeyValue = AsyncStorage;
