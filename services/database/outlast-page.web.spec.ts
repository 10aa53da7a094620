import { sqliteFile } from '@/services/testing/sqlite-file';

import { connect } from './connect';
import { userItems } from './user-items';

const stored = new Map();
globalThis.localStorage = {
  getItem: (key) => stored.get(key) ?? null,
  setItem: (key, value) => stored.set(key, value),
  removeItem: (key) => stored.delete(key),
};

/** A page whose writes can be made to hang, as they do when it is closed before they finish. */
function openPage(db, userId = 'me') {
  const events = new EventTarget();
  globalThis.addEventListener = (type, listener) => events.addEventListener(type, listener);
  const items = userItems(db, userId, 'draft');
  const hang = () => new Promise(() => undefined);
  let drafts;
  jest.isolateModules(() => {
    drafts = jest.requireActual('./outlast-page.web').outlastPage(items, userId);
  });
  return {
    drafts,
    stall: () => Object.assign(items, { put: hang, remove: hang }),
    close: () => events.dispatchEvent(new Event('pagehide')),
  };
}

it('finishes the writes that a closed page left, once and for their own user', async () => {
  const db = await connect(sqliteFile());
  const first = openPage(db);
  await first.drafts.put('stand', { meanHeightM: 1 });
  await first.drafts.put('note', { text: 'Discarded' });
  first.stall();
  void first.drafts.put('stand', { meanHeightM: 12 });
  void first.drafts.put('stand', { meanHeightM: 12.5 });
  void first.drafts.remove('note');
  first.close();

  expect(await openPage(db, 'colleague').drafts.all()).toEqual({});
  const second = openPage(db);
  expect(await second.drafts.all()).toEqual({ stand: { meanHeightM: 12.5 } });

  // A save drops its draft in its own transaction.
  await userItems(db, 'me', 'draft').remove('stand');
  second.close();
  expect(await openPage(db).drafts.all()).toEqual({});
});
