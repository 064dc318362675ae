import * as cryptoModule from 'node:crypto';

import type { Crypto } from '@lib/platform/crypto';
import { createCryptoPrimitives } from '@lib/platform/phone/cryptoPrimitives';

export const nodeCrypto: Crypto = createCryptoPrimitives(cryptoModule, {
  getRandomBytes: (byteCount) => cryptoModule.randomFillSync(new Uint8Array(byteCount)),
  createUuid: () => cryptoModule.randomUUID(),
});
