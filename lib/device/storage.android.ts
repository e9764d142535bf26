import AsyncStorage from '@react-native-async-storage/async-storage';

import { withSpareCopy } from './spare-copy';

export const deviceStorage = withSpareCopy(AsyncStorage);
