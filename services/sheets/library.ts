// Everything that needs a spreadsheet library. The app reaches it only through `loadSheets`.
export { writeCsv, writeXlsx } from '../export/writeFiles';
