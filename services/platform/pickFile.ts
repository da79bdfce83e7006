import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { showSystemSheet } from './systemSheet';

export interface PickedFile {
  name: string;
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

/** Any kind of file, since mail and chat apps label a CSV in many ways. Null when the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // Android reads the document where it is. In Expo Go, a copy would land in a folder that the app may not read.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const [asset] = (await showSystemSheet(() => getDocumentAsync({ copyToCacheDirectory }))).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, arrayBuffer: () => file.arrayBuffer() };
}
