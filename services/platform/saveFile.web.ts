import { FILE_TYPES, type FileContent, type FileType } from './fileTypes';

export async function saveFile(name: string, type: FileType, content: FileContent): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: FILE_TYPES[type].mimeType }));
  link.download = name;
  link.click();
  // Safari reads the address some time after the click.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
