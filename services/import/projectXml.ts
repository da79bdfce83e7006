import { decodeXML } from 'entities';
import { Parser } from 'htmlparser2';

import { type Table, UnreadableFile } from '@/models/import/table';
import { groupBy } from '@/models/lists';

import { type ScheduledLink, type ScheduledTask, tableOfSchedule } from './schedule';

/** An element: the text of its plain children, and its other children, by their names. */
interface Element {
  text: Partial<Record<string, string>>;
  children: Partial<Record<string, Element[]>>;
}

/** Most of a large file is hours and costs by the day. */
const UNWANTED = new Set(['Calendars', 'TimephasedData', 'Baseline']);
/** By a link's Type. */
const LINK_KINDS = ['FF', 'FS', 'SF', 'SS'];
/** A lag is written in tenths of a minute. */
const LAG_UNITS_AN_HOUR = 600;
const WORK_RESOURCE = '1';

const newElement = (): Element => ({ text: Object.create(null), children: Object.create(null) });

function projectOf(xml: string): Element {
  // An element is made only once it has a child, since nearly all of them are plain.
  const open: (Element | null)[] = [newElement()];
  let text = '';
  const parser = new Parser(
    {
      onopentagname() {
        open[open.length - 1] ??= newElement();
        open.push(null);
        text = '';
      },
      ontext: (more) => void (text += more),
      onclosetag(name, isImplied) {
        if (isImplied && name === 'Project') throw new UnreadableFile('damaged');
        const [element, parent] = [open.pop(), open[open.length - 1] as Element];
        // P6 escapes a name, and then puts it in a CDATA section as well.
        if (!element) parent.text[name] = text.includes('&') ? decodeXML(text) : text.trim();
        else if (!UNWANTED.has(name)) (parent.children[name] ??= []).push(element);
      },
    },
    { xmlMode: true },
  );
  parser.end(xml);
  return open[0]?.children.Project?.[0] ?? newElement();
}

/** `all(project, 'Task')` are the elements in its `Tasks`. */
const all = ({ children }: Element, name: string): Element[] => children[`${name}s`]?.[0].children[name] ?? [];
const isSet = (flag?: string): boolean => flag === '1' || flag === 'true';

/** A task's custom fields and outline codes, by the names that the scheduler gave them. */
function codeReader(project: Element): (task: Element) => ScheduledTask['codes'] {
  const names = new Map(
    all(project, 'ExtendedAttribute').map(({ text }) => [text.FieldID, text.Alias || text.FieldName]),
  );
  const listed = new Map(
    all(project, 'OutlineCode')
      .flatMap((code) => all(code, 'Value'))
      .map(({ text }) => [text.ValueID, text.Description || text.Value]),
  );
  return ({ children: { ExtendedAttribute = [], OutlineCode = [] } }) =>
    new Map(
      [...ExtendedAttribute, ...OutlineCode].flatMap(({ text }) => {
        const value = text.Value || listed.get(text.ValueID);
        return value ? [[names.get(text.FieldID) || `Field ${text.FieldID}`, value] as const] : [];
      }),
    );
}

function statusOf({ text }: Element): ScheduledTask['status'] {
  if (text.Active && !isSet(text.Active)) return 'Cancelled';
  if (text.ActualFinish || Number(text.PercentComplete) >= 100) return 'Complete';
  return text.ActualStart ? 'In progress' : 'Not started';
}

const linkOf = ({ text }: Element): ScheduledLink => ({
  id: text.PredecessorUID ?? '',
  kind: LINK_KINDS[Number(text.Type ?? 1)] ?? 'FS',
  lagHours: Number(text.LinkLag ?? 0) / LAG_UNITS_AN_HOUR,
});

/** The table of a file that MS Project, or another program in its format, saved as XML. */
export function tableOfProjectXml(xml: string): Table {
  const project = projectOf(xml);
  const codesOf = codeReader(project);
  const resources = new Map(
    all(project, 'Resource')
      .filter(({ text }) => (text.Type ?? WORK_RESOURCE) === WORK_RESOURCE && !isSet(text.IsCostResource))
      .map(({ text }) => [text.UID, text.Name]),
  );
  const assignments = groupBy(all(project, 'Assignment'), ({ text }) => text.TaskUID ?? '');
  // The ID is the place in the outline, and some programs write the tasks in another order.
  const outline = all(project, 'Task')
    .filter(({ text }) => text.UID !== '0' && !isSet(text.IsNull) && !isSet(text.ExternalTask))
    .sort((a, b) => Number(a.text.ID) - Number(b.text.ID));

  const above: { level: number; title: string }[] = [];
  let intoSummaries = 0;
  const tasks = outline.flatMap((task): ScheduledTask | [] => {
    const { text, children } = task;
    const [id, title, level] = [text.UID ?? '', text.Name ?? '', Number(text.OutlineLevel ?? 1)];
    while (above.length > 0 && above[above.length - 1].level >= level) above.pop();
    const follows = (children.PredecessorLink ?? []).map(linkOf);
    if (isSet(text.Summary)) {
      above.push({ level, title });
      intoSummaries += follows.length;
      return [];
    }
    const otherLinks = intoSummaries;
    intoSummaries = 0;
    return {
      id,
      title,
      start: text.ActualStart || text.Start || text.EarlyStart || '',
      finish: text.ActualFinish || text.Finish || text.EarlyFinish || '',
      status: statusOf(task),
      follows,
      otherLinks,
      headings: above.map((heading) => heading.title),
      codes: codesOf(task),
      resources: [
        ...new Set(assignments.get(id)?.flatMap(({ text: { ResourceUID } }) => resources.get(ResourceUID) || [])),
      ],
    };
  });
  return tableOfSchedule(project.text.Title || project.text.Name || '', tasks);
}
