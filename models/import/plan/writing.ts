// The drafts of an import, row by row.
import { LIMITS } from '../../../constants/limits';
import { type ActivityDraft, draft, restore } from '../../changes/drafts';
import { without } from '../../plan/days';
import { isPlanner } from '../../plan/rights';
import { constraintOf, live, memberOf } from '../../plan/setup';
import type { ActivitySet, Draft } from '../../types';
import { cutTo, type Named, setupDrafts } from '../names';
import { nameKey } from '../table';
import { makingOf } from './constraints';
import {
  CARD_FIELDS,
  daysSaid,
  differencesOf,
  isPlainField,
  isSameSaid,
  type RowValues,
  saidOf,
  valuesOf,
} from './differences';
import { withDaysRolledOff } from './fitDays';
import { type Owner, ownerFinder } from './foremen';
import type { Links, SheetLinks } from './links';
import { choiceKey, type Difference, type ImportPlan, listFor, mayChoose, type Remark } from './outcome';
import { exportedDays } from './ownExport';
import type { ImportContext, Target } from './targets';
import type { Task } from './tasks';

const NO_LINKS: Links = { said: [], attach: [], detach: [], takenOff: [], clears: [] };

/** Sorts each row into the preview, and collects its drafts. */
export class Writer {
  /** They go first, since a link that is turned round would otherwise close a circle. */
  private readonly detachings: ActivityDraft[] = [];
  private readonly drafts: Draft[] = [];
  private readonly named = new Map<string, Named>();
  private readonly foremen = new Map<string, Owner>();
  private readonly attached = new Set<string>();
  private readonly cleared = new Set<string>();
  private readonly unknownOwners = new Set<string>();
  private readonly findOwner: ReturnType<typeof ownerFinder>;
  private readonly titles: Map<string, string>;
  private readonly sheetStart: string;

  constructor(
    targets: readonly Target[],
    private readonly links: SheetLinks,
    private readonly context: ImportContext,
    private readonly result: ImportPlan,
  ) {
    this.findOwner = ownerFinder(context.setup, isPlanner(context.me));
    this.titles = new Map(targets.map(({ id, entry }) => [id, entry.title]));
    this.sheetStart = targets.reduce((first, { entry: { days } }) => (days[0] < first ? days[0] : first), '~');
  }

  add(target: Target): void {
    const { id, entry, outcome } = target;
    const { row, title, reference, company, location, code, days, signs } = entry;
    const { result, context } = this;
    result.added.push(outcome);
    if (!outcome.isTicked) return;
    if (!signs.company) result.unnamed.company++;
    if (!signs.place) result.unnamed.location++;
    if (!company || !location) result.lacks = !company ? 'company' : (result.lacks ?? 'location');

    const owner = this.ownerOf(target, company?.id);
    const ownerId = this.offer(owner);
    const { attach, said } = this.links.of.get(target) ?? NO_LINKS;
    const set: ActivitySet = { title, companyId: company?.id, locationId: location?.id };
    if (context.source) {
      const values = { ...valuesOf(entry, days, undefined, context.setup), ownerId };
      set.said = saidOf(context.source, values, said, set);
    }
    if (days.length > 0) set.days = days;
    if (reference) set.reference = reference;
    if (code) set.wbsId = code.id;
    if (row.crew !== null) set.crewSize = row.crew;
    if (ownerId) set.ownerId = ownerId;
    if (attach.length > 0) set.attach = attach;
    if (title !== row.title) set.description = cutTo(LIMITS.longText, row.title);
    this.drafts.push(draft(id, null, set));
    this.note(target, set);
  }

  merge(target: Target, task: Task): void {
    const { outcome, isExported } = target;
    const { source } = this.context;
    const { activity, said: before } = task;
    const links = this.links.of.get(target) ?? NO_LINKS;
    const { values, owner, differences } = this.compare(target, task);
    outcome.differences = [...differences, ...this.linkDifferences(links)];
    this.result[activity.deleted ? 'added' : listFor(outcome)].push(outcome);
    // A deleted task follows its row all the same, or it would not be known again once that has slipped.
    if (!outcome.isTicked && !activity.deleted) return;

    const set = outcome.isTicked ? this.take(target, task, links, owner) : {};
    // A foreman who was not added is offered again.
    if (owner?.adds && !set.ownerId) values.ownerId = null;
    const remembered = outcome.isTicked ? links.said : (before?.links ?? []);
    const said = source && !isExported && saidOf(source, values, remembered, before ?? {});
    if (said && !(before && isSameSaid(before, said))) set.said = said;
    this.write(task, set);
  }

  /** The task is remembered as gone even if it is removed, so that a row which comes back is new work. */
  lose({ activity, said }: Task): void {
    if (said) this.drafts.push(draft(activity.id, null, { said: { ...said, gone: true } }));
  }

  remove(id: string): void {
    this.drafts.push({ ...draft(id, null, { deleted: true }), backlogOnly: true });
    this.result.removed++;
  }

  finish(): ImportPlan {
    const {
      result,
      context: { setup, choices },
    } = this;
    const named = [...this.named.values()];
    const foremen = [...this.foremen.values()];
    const companies = [...live(setup.companies), ...named.filter(({ kind }) => kind === 'company')];
    const constraints = [...this.links.unknown.values()].filter(([{ id }]) => this.attached.has(id));
    const drafts = [
      ...setupDrafts(named, setup),
      ...(choices.addsForemen === false ? [] : foremen.flatMap(({ adds }) => adds ?? [])),
      ...constraints.map(([found, constraint]) => makingOf(found, constraint, companies)),
      ...this.detachings,
      ...this.drafts,
    ];
    return {
      ...result,
      named,
      foremen: foremen.map(({ name }) => name),
      constraints: constraints.map(([{ name }]) => name),
      droppedLinks: this.links.dropped,
      otherLinks: this.links.others,
      droppedLags: this.links.lags,
      drafts: result.lacks ? null : drafts,
    };
  }

  private isTaken({ outcome }: Target, difference: Difference): boolean {
    const isChosen = this.context.choices.takes?.has(choiceKey(outcome.row, difference.field)) ?? false;
    return difference.cause === 'file' || (mayChoose(difference) && isChosen);
  }

  private compare(target: Target, task: Task): { values: RowValues; owner?: Owner; differences: Difference[] } {
    const { companyId, promises } = task.activity;
    // Our Lookahead workbook shows a card's own company and place.
    const isOfCard = ({ field, theirs }: Difference): boolean =>
      target.isExported &&
      (field === 'companyId' || field === 'locationId') &&
      promises.some((each) => each[field] === theirs);
    const compared = (values: RowValues): Difference[] =>
      differencesOf(values, task, this.context).filter((each) => !isOfCard(each));
    const values = this.valuesFor(target, task);
    const differences = compared(values);
    // The row's owner is of the row's company.
    const keepsCompany = differences.some((each) => each.field === 'companyId' && !this.isTaken(target, each));
    const owner = keepsCompany ? undefined : this.ownerOf(target, values.companyId ?? companyId);
    if (!owner) return { values, differences };
    values.ownerId = owner.id;
    return { values, owner, differences: compared(values) };
  }

  /** Adds the drafts that a ticked row needs beside its task's own, and gives the values for that. */
  private take(target: Target, { activity, parts }: Task, links: Links, owner: Owner | undefined): ActivitySet {
    const { attach, detach, clears, redated } = links;
    const set: ActivitySet = {};
    const count = this.drafts.length;
    for (const each of target.outcome.differences.filter((difference) => this.isTaken(target, difference))) {
      if (each.field === 'days') {
        set.days = without(
          each.becomes,
          parts.slice(0, -1).flatMap(({ days }) => days),
        );
        set.keepsPromises = true;
      } else if (each.field === 'neededBy' && redated) {
        this.drafts.push({ kind: 'constraint', targetId: redated.constraint.id, set: { neededBy: redated.neededBy } });
      } else if (each.field === 'ownerId' ? this.offer(owner) : isPlainField(each.field)) {
        Object.assign(set, { [each.field]: each.theirs });
      }
    }
    if (activity.deleted) this.drafts.push(restore(activity));
    if (attach.length > 0) set.attach = attach;
    if (detach.length > 0) this.detachings.push(draft(activity.id, null, { detach }));
    if (this.drafts.length > count || Object.keys(set).length + detach.length + clears.length > 0)
      this.note(target, set);
    return set;
  }

  private valuesFor({ entry, isExported }: Target, task: Task): RowValues {
    const { context } = this;
    const days = isExported
      ? exportedDays(entry, task.activity, context.hasWeeks, context)
      : task.said?.start && task.said.start < entry.signs.start
        ? withDaysRolledOff(entry, daysSaid(task.said, context.setup), this.sheetStart, task, context)
        : entry.days;
    return valuesOf(entry, days, task, context.setup);
  }

  private ownerOf({ entry, task, outcome }: Target, companyId: string | undefined): Owner | undefined {
    const { owner: name } = entry.row;
    if (!name || !companyId) return undefined;
    const present = memberOf(this.context.setup, task?.activity.ownerId);
    if (present && nameKey(present.displayName) === nameKey(name))
      return { id: task?.activity.ownerId as string, name };
    const owner = this.findOwner(name, companyId);
    const key = `${nameKey(name)} ${companyId}`;
    if (!owner && outcome.isTicked && !this.unknownOwners.has(key)) {
      this.unknownOwners.add(key);
      this.result.remarks.push({ row: outcome.row, title: outcome.title, why: 'unknownOwner', value: name });
    }
    return owner;
  }

  /** The owner's id, unless they are a foreman whom the user does not want added. */
  private offer(owner: Owner | undefined): string | null {
    if (owner?.adds && !this.foremen.has(owner.id)) this.foremen.set(owner.id, owner);
    return !owner || (owner.adds && this.context.choices.addsForemen === false) ? null : owner.id;
  }

  private linkDifferences({ attach, detach, takenOff, clears, redated }: Links): Difference[] {
    const { plan, setup } = this.context;
    const nameOf = (id: string): string | undefined =>
      constraintOf(setup, id)?.name ??
      this.links.unknown.get(id)?.[0].name ??
      this.titles.get(id) ??
      plan.activity(id)?.title;
    const names = (ids: string[]): string | null => ids.map(nameOf).join(', ') || null;
    const differences: Difference[] = [];
    if (attach.length + detach.length > 0)
      differences.push({ field: 'waitsFor', ours: names(detach), theirs: names(attach), cause: 'file' });
    if (takenOff.length > 0)
      differences.push({ field: 'waitsFor', ours: null, theirs: names(takenOff), cause: 'settled' });
    if (clears.length > 0) differences.push({ field: 'cleared', ours: false, theirs: true, cause: 'file' });
    if (redated)
      differences.push({
        field: 'neededBy',
        ours: redated.constraint.neededBy,
        theirs: redated.neededBy,
        cause: 'both',
      });
    return differences;
  }

  /** A card's own fields go in a change that does nothing if the task is promised while it is queued. */
  private write({ activity }: Task, set: ActivitySet): void {
    const ofCard: ActivitySet = {};
    for (const field of CARD_FIELDS) {
      if (field in set) Object.assign(ofCard, { [field]: set[field] });
      delete set[field];
    }
    if (Object.keys(set).length > 0) this.drafts.push(draft(activity.id, null, set));
    if (Object.keys(ofCard).length > 0) this.drafts.push(draft(activity.id, null, { ...ofCard, keepsPromises: true }));
  }

  /** Counts a row that changes the plan, with what it needs of the setup. */
  private note(target: Target, set: ActivitySet): void {
    const { row, title, company, location, code } = target.entry;
    const { result, context } = this;
    result.count++;
    const uses = [
      [company, set.companyId],
      [location, set.locationId],
      [code, set.wbsId],
    ] as const;
    for (const [named, id] of uses) if (named && named.id === id) this.named.set(id, named);
    for (const id of set.attach ?? []) {
      this.attached.add(id);
      if (!this.links.unknown.has(id) && !constraintOf(context.setup, id)) result.handOffs++;
    }
    for (const { id } of this.links.of.get(target)?.clears ?? []) {
      if (!this.cleared.has(id)) this.drafts.push({ kind: 'constraint', targetId: id, set: { cleared: true } });
      this.cleared.add(id);
    }
    const remark = (why: Remark, value?: string): void => void result.remarks.push({ row: row.row, title, why, value });
    if (set.description) remark('longTitle');
    if (row.code && !code) remark(cutTo(LIMITS.code, row.code) === row.code ? 'unknownCode' : 'longCode', row.code);
  }
}
