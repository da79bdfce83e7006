import type en from '../en/import';

export default {
  lines: '{{count}} líneas. Intro añade cada una por separado.',
} satisfies typeof en;
