import { create } from 'zustand';

import { settingsSchema, type Settings } from '@/domain/schema/settings';
import { userItems, type UserItems } from '@/services/database/user-items';

import { currentTexts } from './LanguageStore';
import { showToast } from './ToastStore';
import { workspace } from './workspace';

export const useSettingsStore = create<Settings>(() => settingsSchema.parse({}));

/** One item a setting, so that two quick changes cannot overwrite each other. */
const storedSettings = (): UserItems<unknown> =>
  userItems(workspace().db, workspace().userId, 'setting');

export async function loadSettings(): Promise<void> {
  const stored = await storedSettings().all();
  useSettingsStore.setState({ ...useSettingsStore.getInitialState(), ...stored }, true);
}

export async function storeSetting<Key extends keyof Settings & string>(
  key: Key,
  value: Settings[Key],
): Promise<void> {
  await storedSettings().put(key, value);
  useSettingsStore.setState({ [key]: value });
}

/** For a choice that should hold while the app is open, even if the disk is full. */
export const changeSetting: typeof storeSetting = (key, value) =>
  storeSetting(key, value).catch(() => {
    useSettingsStore.setState({ [key]: value });
    showToast({ text: currentTexts().forms.settingNotKept });
  });
