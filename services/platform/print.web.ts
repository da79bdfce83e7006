import { PAGE_RULE, type Printout } from '@/models/print/printout';

export const MAKES_PDF = false;

const ID = 'printout';

const SWAP = `
  #${ID} { display: none; }
  @media print {
    ${PAGE_RULE}
    html, body { height: auto !important; overflow: visible !important; background: none !important; }
    body > :not(#${ID}) { display: none !important; }
    #${ID} { display: block; }
  }`;

/**
 * Puts the pages where a printer sees them in place of the app. They stay after printing, since a phone's browser
 * reports the end before it has drawn them.
 */
function lay({ css, body }: Printout): void {
  clear();
  const host = Object.assign(document.createElement('div'), { id: ID });
  host.attachShadow({ mode: 'closed' }).innerHTML = `<style>${css}</style>${body}`;
  host.append(Object.assign(document.createElement('style'), { textContent: SWAP }));
  document.body.append(host);
}

function clear(): void {
  document.getElementById(ID)?.remove();
}

export async function print(printout: Printout): Promise<void> {
  const { title } = document;
  lay(printout);
  // "Save as PDF" names its file after the title.
  document.title = printout.name;
  window.print();
  document.title = title;
}

/** Makes the browser's own Print give these pages, until the returned function is called. */
export function answerSystemPrint(printoutNow: () => Printout): () => void {
  const answer = (): void => lay(printoutNow());
  window.addEventListener('beforeprint', answer);
  return () => {
    window.removeEventListener('beforeprint', answer);
    clear();
  };
}
