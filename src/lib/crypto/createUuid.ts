import uuid from 'react-native-uuid';

import type { RandomSource } from './RandomSource';

const UUID_BYTE_COUNT = 16;

export function createUuid(random: RandomSource): string {
  // Without the `random` option the library uses Math.random.
  return uuid.v4({ random: Array.from(random.getRandomBytes(UUID_BYTE_COUNT)) });
}
