/**
 * Keeps the spreadsheet libraries out of the web's start-up bundle. There must be only this one `import()` of them:
 * Expo moves what two lazy bundles share into a third, which the page loads at its start.
 */
export const loadSheets = (): Promise<typeof import('./library')> => import('./library');
