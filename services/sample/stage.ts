import type { Details } from '@/models/changes/drafts';
import type { Calendar, Day, Draft } from '@/models/types';
import type { Random } from './random';
import type { Trade, Words } from './trades';

export interface Crew {
  companyId: string;
  ownerId: string;
  trade: Trade;
  tasks: { title: string; wbsId: string }[];
  tasksDone: number;
}

/** A made-up plan while it is being made. */
export interface Stage {
  project: Calendar & { id?: string };
  today: Day;
  /** Weeks of history, this one included. */
  weeks: number;
  random: Random;
  crews: readonly Crew[];
  /** Level by level. */
  locationIds: readonly string[];
  say(words: Words): string;
  newWork(crew: Crew): Details;
  /** Adds a change made on that day. */
  make(day: Day, draft: Draft | null): void;
}
