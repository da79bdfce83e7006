import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './pickFile';

const KINDS = ['.xlsx', '.xlsm', '.xls', '.ods', '.csv', '.tsv', '.txt', '.xer', '.xml', '.mpp'];

/** The browser's own `File`: our Content Security Policy does not let the picker's `blob:` address be fetched. */
export async function pickFile(): Promise<PickedFile | null> {
  return (await getDocumentAsync({ type: KINDS, base64: false })).assets?.[0].file ?? null;
}
