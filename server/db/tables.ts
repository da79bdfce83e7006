import type { Generated, Kysely } from 'kysely';
import type { Instant, Role } from '@/models/types';
import type { GoneCause } from '../http/errors';
import type { PlanTables } from './plan-tables';

/** SQLite has no booleans. */
export type Flag = 0 | 1;

export interface UsersTable {
  id: string;
  email: string;
  display_name: string;
  password_hash: string;
  /** When the subscription ends or ended; null if there never was one. */
  subscribed_until: Instant | null;
  created_at: Instant;
}

export interface SessionsTable {
  id: string;
  user_id: string;
  /** Of the password that this session last changed, by which a retry of that change is known. */
  replaced_password_hash: string | null;
  expires_at: Instant;
}

export interface AccessTokensTable {
  hash: string;
  session_id: string;
  /** Copied from the session, so that authenticating a request reads one row. */
  user_id: string;
  expires_at: Instant;
}

export interface RefreshTokensTable {
  hash: string;
  session_id: string;
  generation: number;
}

export interface SignInCodesTable {
  hash: string;
  user_id: string;
  challenge: string;
  redirect_uri: string;
  expires_at: Instant;
}

export interface ProjectsTable {
  id: string;
  name: string;
  owner_id: string;
  week_start_day: number;
  /** JSON: every start day that the project has had. */
  week_start_days: string;
  time_zone: string;
  /** JSON: those of its fields that may be absent. */
  extras: Generated<string>;
  log_bytes: Generated<number>;
  /** A migration sets it. The plan is then rebuilt from its log before the server starts. */
  needs_rebuild: Generated<Flag>;
  /** The number and tag of the project's last change. */
  seq: Generated<number>;
  tag: Generated<string>;
  /** What `seq` was when a member last joined, left, or got another seat or name. */
  team_seq: Generated<number>;
  rev: string | null;
  created_at: Instant;
  updated_at: Instant;
}

export interface MembershipsTable {
  project_id: string;
  user_id: string;
  role: Role;
  company_id: string | null;
  /** JSON: the foremen without accounts whose promises this member has taken over. */
  foreman_ids: Generated<string>;
  /** JSON: `Member.pastSeats`. */
  past_seats: Generated<string>;
  joined_at: Instant;
  deleted: Flag;
}

export interface InvitesTable {
  id: string;
  code: string;
  project_id: string;
  role: Role;
  company_id: string | null;
  foreman_id: string | null;
  created_by: string;
  expires_at: Instant;
  used_by: string | null;
}

/** This user can never use this invite: they entered its code as a member, or were removed after it was made. */
export interface InviteBarsTable {
  user_id: string;
  code: string;
}

/** Where an account has signed in from. */
export interface KnownDevicesTable {
  user_id: string;
  kind: 'browser' | 'address';
  hash: string;
  seen_at: Instant;
}

/** A request that came with a `requestId`. */
export interface RequestsTable {
  user_id: string;
  hash: string;
  /** JSON. Null only inside the transaction that works it out. */
  result: string | null;
  expires_at: Instant;
}

/** What a former member is told of a project that has been deleted. */
export interface TombstonesTable {
  user_id: string;
  project_id: string;
  cause: GoneCause;
}

export interface Tables extends PlanTables {
  users: UsersTable;
  sessions: SessionsTable;
  access_tokens: AccessTokensTable;
  refresh_tokens: RefreshTokensTable;
  sign_in_codes: SignInCodesTable;
  projects: ProjectsTable;
  memberships: MembershipsTable;
  invites: InvitesTable;
  invite_bars: InviteBarsTable;
  known_devices: KnownDevicesTable;
  requests: RequestsTable;
  tombstones: TombstonesTable;
}

/** The database or a transaction. SQLite has one connection: inside a transaction, query only through it. */
export type Db = Kysely<Tables>;
