import { Directory } from 'expo-file-system';

import { saveFile } from './save-file';

jest.mock('expo-file-system', () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));

it('writes the file into the folder that the planner picks', async () => {
  const files = {};
  Directory.pickDirectoryAsync.mockResolvedValue({
    createFile: (name) => ({ write: (text) => (files[name] = text) }),
  });
  expect(await saveFile('work.json', 'application/json', '{}')).toBe(true);
  expect(files).toEqual({ 'work.json': '{}' });
});

it('tells a closed picker from a failure', async () => {
  for (const code of ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']) {
    Directory.pickDirectoryAsync.mockRejectedValue({ code });
    expect(await saveFile('work.json', 'application/json', '{}')).toBe(false);
  }
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('No space'));
  await expect(saveFile('work.json', 'application/json', '{}')).rejects.toThrow('No space');
});
