import { encode } from 'iconv-lite';

import { readTables } from '@/services/import/readTables';
import { projectXml, xer } from '@/services/import/testing/schedules';

const TITLE = 'Albañilería';
const FILES = {
  csv: `Actividad\r\n${TITLE}`,
  page: `<html><meta charset="utf-8"><table><tr><td>${TITLE}</td></tr></table></html>`,
  xer: xer({ TASK: [{ task_name: TITLE }] }),
  xml: projectXml({ Tasks: { Task: { UID: 1, Name: TITLE } } }),
};

test.each(['utf8', 'utf16', 'windows-1252'])(
  'a phone, with Expo’s own TextDecoder, reads files in %s',
  async (encoding) => {
    for (const text of Object.values(FILES)) {
      const [{ rows }] = await readTables(new Uint8Array(encode(text, encoding)));
      expect(rows.flat()).toContain(TITLE);
    }
  },
);
