/** A name is a user's text, and must not steer the operator's terminal. */
export const printable = (text: string): string => text.replace(/\p{Cc}/gu, ' ');

export function printTable(rows: string[][]): void {
  for (const cells of rows) console.log(cells.map(printable).join('\t'));
}
