import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_TYPES, type FileContent, type FileType } from './fileTypes';
import { showSystemSheet } from './systemSheet';

/** Opens a phone's share sheet, where the user picks a folder, a mail or a chat. */
export async function shareFile(
  name: string,
  type: FileType,
  content: FileContent,
  encoding: 'utf8' | 'base64' = 'utf8',
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await showSystemSheet(() => shareAsync(file.uri, FILE_TYPES[type]));
}
