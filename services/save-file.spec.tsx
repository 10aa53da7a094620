import { Directory } from 'expo-file-system';

import { saveJsonFile } from './save-file';

jest.mock('expo-file-system', () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));

it('writes the file into the folder that the planner picks', async () => {
  const files = {};
  Directory.pickDirectoryAsync.mockResolvedValue({
    createFile: (name) => ({ write: (text) => (files[name] = text) }),
  });
  expect(await saveJsonFile('work.json', '{}')).toBe(true);
  expect(files).toEqual({ 'work.json': '{}' });
});

it('tells a closed picker from a failure', async () => {
  for (const code of ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']) {
    Directory.pickDirectoryAsync.mockRejectedValue({ code });
    expect(await saveJsonFile('work.json', '{}')).toBe(false);
  }
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('No space'));
  await expect(saveJsonFile('work.json', '{}')).rejects.toThrow('No space');
});
