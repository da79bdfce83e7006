import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_TYPES, type FileContent, type FileType } from './fileTypes';

/** Opens the share sheet, where the user picks a folder, a mail or a chat. */
export async function saveFile(name: string, type: FileType, content: FileContent): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, FILE_TYPES[type]);
}
