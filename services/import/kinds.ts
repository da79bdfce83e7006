import { CFB } from '@e965/xlsx';

import { type FileFault, UnreadableFile } from '@/models/import/table';

const P6 = /^\s*ERMHDR\t/;
const PROJECT_XML = /<Project\b[^>]*schemas\.microsoft\.com\/project/;
const MARKUP = /^\s*<(\?xml|!doctype|!--|html|table|head|meta|body|style|div|error|h1)/i;
const CONTROL_CHARACTERS = /[\0-\x08\x0e-\x1a]/g;
const BEGINNING = 4_000;

/** The headers that open a message. A sheet that begins with "From:" and "Subject:" has cells beside them. */
function isMail(beginning: string): boolean {
  const [headers = ''] = /^(?:[\w-]+:.*\r?\n(?:[ \t].*\r?\n)*)+/.exec(beginning) ?? [];
  const isLetter = /^From:.*@[^,;\t\n]*$/im.test(headers) && /^Subject:/im.test(headers);
  return isLetter || /^(MIME-Version|Message-ID|Received|Return-Path|Delivered-To):/im.test(headers);
}

const OTHER_TEXTS: [FileFault, (beginning: string) => boolean][] = [
  ['document', (beginning) => beginning.startsWith('{\\rtf')],
  ['mail', isMail],
  ['serverMessage', (beginning) => /^\s*(\[\s*)?\{\s*["}]/.test(beginning)],
  ['p6Xml', (beginning) => beginning.includes('<APIBusinessObjects')],
  ['mpp', (beginning) => /^MPX[,;]/.test(beginning)],
];

export const isSchedule = (beginning: string): boolean => P6.test(beginning) || PROJECT_XML.test(beginning);

/** What a file's text is, whatever its name says. Throws for one that holds no plan. */
export function kindOfText(text: string): 'xer' | 'projectXml' | 'markup' | 'cells' {
  const beginning = text.slice(0, BEGINNING);
  if (P6.test(beginning)) return 'xer';
  const [fault] = OTHER_TEXTS.find(([, isIt]) => isIt(beginning)) ?? [];
  if (fault) throw new UnreadableFile(fault);
  if (PROJECT_XML.test(beginning)) return 'projectXml';
  // Many systems save a web page or XML under the name .xls, and a failed download saves their sign-in page.
  if (MARKUP.test(beginning)) {
    if (/<(\w+:)?table\b/i.test(text)) return 'markup';
    throw new UnreadableFile(/<(html|body|error|h1)\b/i.test(beginning) ? 'serverMessage' : 'notASheet');
  }
  const controls = beginning.match(CONTROL_CHARACTERS)?.length ?? 0;
  if (controls > 2 + beginning.length / 50) throw new UnreadableFile('notASheet');
  return 'cells';
}

const OTHER_PROGRAMS: [FileFault, stream: RegExp][] = [
  ['mpp', /^[^/]*\/Props\d*$/],
  ['mail', /^[^/]*\/__properties_version/],
  ['document', /^[^/]*\/WordDocument$/],
];

/** MS Project, Outlook and Word keep their files in the same container as an old .xls. */
export function refuseOtherPrograms(container: Uint8Array): void {
  const streams: string[] = CFB.read(container, { type: 'array' }).FullPaths;
  const [fault] = OTHER_PROGRAMS.find(([, stream]) => streams.some((path) => stream.test(path))) ?? [];
  if (fault) throw new UnreadableFile(fault);
}
