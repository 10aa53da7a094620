import { openDatabaseAsync } from 'expo-sqlite';

import { claimStorage } from './claim-storage';
import { connect } from './connect';
import type { Database } from './tables';

export async function openDatabase(onWaiting: () => void): Promise<Database> {
  await claimStorage(onWaiting);
  return connect(await openDatabaseAsync('forestry.db'));
}
