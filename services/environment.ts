import { randomUUID } from 'expo-crypto';

import type { Environment } from '@/domain/commands/command';

export const environment: Environment = {
  newId: randomUUID,
  now: () => new Date().toISOString(),
};
