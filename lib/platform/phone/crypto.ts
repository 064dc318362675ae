import { getRandomValues, randomUUID } from 'expo-crypto';
import QuickCrypto from 'react-native-quick-crypto';

import type { Crypto } from '../crypto';
import { createCryptoPrimitives, type CryptoModule } from './cryptoPrimitives';

// The library has Node's API, but declares it with its own Buffer and KeyObject classes.
export const phoneCrypto: Crypto = createCryptoPrimitives(QuickCrypto as unknown as CryptoModule, {
  // Not expo-crypto's getRandomBytes, which can use Math.random in a development build.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  createUuid: () => randomUUID().toLowerCase(),
});
