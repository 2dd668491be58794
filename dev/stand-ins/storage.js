import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const createStorage = (phoneId) => ({ open: (name) => createAsyncStorage(`phone-${phoneId}-${name}`) });
