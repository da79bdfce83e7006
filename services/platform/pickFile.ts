import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

/** Any kind of file, since mail and chat apps label a CSV in many ways. Null when the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, arrayBuffer: () => file.arrayBuffer() };
}
