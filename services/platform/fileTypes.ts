/** What Android (`mimeType`) and iOS (`UTI`) call each kind of file that the app hands over. */
export const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
} as const;

export type FileType = keyof typeof FILE_TYPES;
export type FileContent = string | Uint8Array<ArrayBuffer>;
