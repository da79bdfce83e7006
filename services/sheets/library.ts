// Everything that needs a spreadsheet library. The app reaches it only through `loadSheets`.
export { writeInBackground } from '../export/writeInBackground';
export { planImport } from '@/models/import/plan/planImport';
export { layoutOf, readSheet } from '@/models/import/sheet/readSheet';
export { likeliestSheet } from '@/models/import/sheet/sheetChoice';
export { knownNames } from '@/models/import/names';
export { readRemembered, recall, withCorrections } from '@/models/import/remembered';
export { readInBackground } from '../import/readInBackground';
