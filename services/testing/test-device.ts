import { environment } from '@/domain/testing/fixtures';
import { connect } from '@/services/database/connect';
import { setPlanWanted } from '@/services/replica/held-plans';
import { queueCommand } from '@/services/replica/queue-command';
import { Replica } from '@/services/replica/replica';
import { SyncRunner } from '@/services/sync/sync-runner';

import { sqliteFile } from './sqlite-file';

/** A device with no screen: the real queue and runner on real SQLite. It syncs only when told. */
export async function testDevice({ api, userId = 'user', planId, file = sqliteFile() }) {
  const db = await connect(file);
  const device = {
    db,
    replica: await Replica.open(db, userId),
    status: undefined,
    /** As a kill and a restart would: all memory is lost. */
    async restart() {
      device.replica = await Replica.open(db, userId);
    },
    async sync() {
      const runner = new SyncRunner({
        replica: device.replica,
        api,
        ...environment,
        onStatus: (status) => (device.status = status),
      });
      await runner.syncNow();
      runner.stop();
    },
    view: () => device.replica.view(planId),
    records: async () => (await device.view()).records,
    run: (command, options = {}) =>
      queueCommand(device.replica, command, { planId, environment, ...options }),
  };
  await device.sync();
  await setPlanWanted(device.replica, planId, true);
  await device.sync();
  return device;
}
