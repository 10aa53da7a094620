import { Directory } from 'expo-file-system';

/** The codes of Android's and iOS's folder pickers when they are closed with no choice. */
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Writes a file into a folder that the user picks. False if they pick none. */
export async function saveFile(
  name: string,
  type: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<boolean> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    folder.createFile(name, type).write(content);
    return true;
  } catch (error) {
    if (CANCELLED.includes((error as { code?: string }).code ?? '')) return false;
    throw error;
  }
}
