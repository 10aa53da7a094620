import assert from 'node:assert/strict';

import { isRefused } from '@/domain/sync/queued-action';
import { rowOfStands } from '@/domain/testing/fixtures';
import { ACCESS_TOKEN_LIFETIME_MS } from '@/server/accounts/tokens';
import { seededRandom } from '@/server/demo/seeded-random';
import { connect } from '@/services/database/connect';
import { failingFile } from '@/services/testing/sqlite-file';

import { fingerprint, simulatedDevice } from './device';
import { apiOver, FAULTS } from './network';
import { randomEdit } from './planner';
import { createReferee } from './referee';
import { simulatedServer } from './server';

const STEPS = 30;
const CALM_ROUNDS = 12;
const YEAR_MS = 365 * 24 * 3600 * 1000;

/**
 * One random history of 1–4 devices under faults, then calm. Throws on a broken invariant, and
 * otherwise answers what happened, which `clockShiftMs` must not change.
 */
export async function runSeed(seed, clockShiftMs = 0) {
  const random = seededRandom(seed);
  const { between, pick } = random;
  const chance = (probability) => between(0, 1) < probability;
  const plan = rowOfStands(pick([1, 2, 3]), random.id);
  const referee = createReferee(plan);
  const unassigned = new Set();
  const trace = [];
  const server = await simulatedServer(plan, async (userId, changes, results) => {
    trace.push(...results.map((result) => result.violation?.rule ?? result.reason ?? 'ok'));
    referee.answered(
      { userId, assigned: !unassigned.has(userId) },
      changes,
      results,
      await server.entries(),
    );
  });
  const operatorActs = chance(0.4);
  const [devices, disks, late, forms] = [[], [], [], new Map()];
  const backups = [];
  let [faultRate, broken] = [0];

  async function edit(device) {
    const chosen = randomEdit((await device.view()).records, random);
    const save = chosen && (await device.open(chosen));
    if (save && chance(0.2)) return void forms.set(device, save);
    const action = await save?.();
    if (action && chance(0.1)) await device.undo(action);
  }

  async function transport(device, request) {
    const deliver = (dies) =>
      server.handle(request, dies).catch((error) => {
        // The runner would take a broken invariant for one more fault.
        if (error !== dies) broken ??= error;
        throw error;
      });
    if (!chance(faultRate)) return deliver();
    const meanwhile = (event) => () =>
      deliver().then((reply) => Promise.resolve(event()).then(() => reply));
    return pick([
      ...Object.values(FAULTS),
      FAULTS.lostReply,
      () => FAULTS.lostRequest(request.url === '/sync' && late.push(deliver)),
      meanwhile(() =>
        edit(device).catch((error) => error.message === 'killed' || (broken ??= error)),
      ),
      meanwhile(() => device.restart()),
    ])(deliver);
  }

  for (let count = pick([1, 2, 2, 2, 2, 3, 3, 4]); count > 0; count--) {
    // Now and then two users take turns on one device.
    if (disks.length === 0 || chance(0.7)) {
      const file = failingFile();
      disks.push({ file, db: await connect(file) });
    }
    const { db, file } = disks.at(-1);
    const tokens = await server.addUser(random.id());
    const skewMs = between(-YEAR_MS, YEAR_MS) + clockShiftMs * count;
    const device = await simulatedDevice({
      db,
      referee,
      userId: tokens.userId,
      planId: plan.id,
      api: apiOver((request) => transport(device, request), tokens),
      environment: { newId: random.id, now: () => new Date(skewMs + server.time.ms).toISOString() },
    });
    devices.push(Object.assign(device, { file }));
  }

  async function decide(device) {
    if (!device.queue().some(isRefused)) await device.sync();
    const card = pick(await device.cards());
    const choices =
      card?.kind === 'failed' ? ['retry', 'drop'] : ['keepMine', 'keepMine', 'fitMine', 'drop'];
    const outcome = card && (await device.decide(card, pick(choices)));
    if (outcome) trace.push(outcome.type);
    if (outcome?.type !== 'resolved' || card.kind === 'failed' || !chance(0.2)) return;
    if (chance(0.5)) await device.sync();
    trace.push(`undo ${(await device.undoChoice(outcome)).type}`);
  }
  async function saveForm(device) {
    const save = forms.get(device);
    forms.delete(device);
    await save?.();
  }
  async function dieDuring(device) {
    device.file.failAfter(Math.floor(between(0, 8)), 'killed');
    await pick([edit, decide, sync])(device).catch((error) =>
      assert.equal(error.message, 'killed'),
    );
    device.file.failAfter(Infinity);
    await device.restart();
  }
  async function toggleAccess({ userId }) {
    if (!unassigned.delete(userId)) unassigned.add(userId);
    await server.assign(userId, !unassigned.has(userId));
  }
  async function backUpOrRestore() {
    if (backups.length === 0 || chance(0.2))
      return void backups.push([await server.backUp(), referee.backUp()]);
    const isAnnounced = chance(0.5);
    late.length = 0;
    trace.push(isAnnounced ? 'announced restore' : 'unannounced restore');
    for (const step of pick(backups)) await step({ isAnnounced });
  }
  const editTwice = (device) => edit(device).then(() => edit(device));
  const sync = (device) => device.sync();
  const steps = [
    ...Array(10).fill(editTwice),
    ...Array(3).fill(sync),
    ...[decide, decide, decide, decide, saveForm, saveForm, dieDuring],
    () => late.splice(Math.floor(between(0, late.length)), 1)[0]?.(),
    () => (server.time.ms += ACCESS_TOKEN_LIFETIME_MS),
    ...(operatorActs
      ? [toggleAccess, ...Array(3).fill(backUpOrRestore), (device) => device.download()]
      : []),
  ];

  async function checked(device, step) {
    await step(device);
    if (broken) throw broken;
    await device.check();
    if (devices.length === 1 && !operatorActs)
      assert(!device.queue().some(isRefused), '6: a lone device conflicted');
  }
  async function downloadEverywhere() {
    for (const device of devices)
      for (const step of ['sync', 'download', 'sync']) await device[step]();
  }
  async function keepMine(device) {
    await device.sync();
    const [card] = await device.cards();
    if (!card) return;
    const outcome = await device.decide(card, card.kind === 'failed' ? 'retry' : 'keepMine');
    assert.equal(outcome.type, 'resolved', `"Keep mine" is stuck: ${JSON.stringify(outcome)}`);
  }

  try {
    await downloadEverywhere();
    if (operatorActs && chance(0.5)) await backUpOrRestore();
    faultRate = pick([0.1, 0.3, 0.5]);
    for (let step = 0; step < STEPS; step++) await checked(pick(devices), pick(steps));

    faultRate = 0;
    for (const userId of unassigned) await toggleAccess({ userId });
    await downloadEverywhere();
    for (const device of devices) {
      const bound = CALM_ROUNDS + 2 * device.queue().length;
      for (let round = 0; device.queue().length > 0; round++) {
        assert(round < bound, 'The queue does not drain');
        await checked(device, keepMine);
      }
    }
    for (const deliver of late) await deliver();
    const onServer = fingerprint(await server.entries());
    for (const device of devices) {
      await checked(device, sync);
      assert.deepEqual(
        fingerprint((await device.view()).records.everyEntry()),
        onServer,
        'A device differs from the server',
      );
    }
    referee.checkNothingLost();
    return trace;
  } catch (error) {
    error.message = `Seed ${seed}: ${error.message}`;
    throw error;
  } finally {
    devices.forEach((device) => device.kill());
    await Promise.all([server.close(), ...disks.map(({ db }) => db.destroy())]);
  }
}
