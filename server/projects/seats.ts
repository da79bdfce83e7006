import { companyOf, memberOf } from '@/models/plan/setup';
import type { Invite } from '@/models/schemas/invites';
import type { Member, Setup } from '@/models/types';
import { invalidField } from '../http/errors';

/** What an invite offers and a member holds. */
export type Seat = Pick<Member, 'role' | 'companyId'>;
export type InviteTerms = Pick<Invite, 'role' | 'companyId' | 'foremanId'>;

const lacksCompany = (setup: Setup, { companyId }: Seat): boolean =>
  companyId !== null && companyOf(setup, companyId)?.deleted !== false;

export function checkSeat(setup: Setup, seat: Seat): void {
  if (seat.role === 'lastPlanner' && seat.companyId === null)
    throw invalidField('companyId', 'is required for a lastPlanner.');
  if (lacksCompany(setup, seat))
    throw invalidField('companyId', 'must be a company of this project. If it is new, sync first.');
}

/** The seat of a foreman who has no account yet. */
function seatOfForeman(setup: Setup, foremanId: string): Seat | undefined {
  const foreman = memberOf(setup, foremanId);
  return foreman?.hasAccount === false && !foreman.deleted
    ? { role: foreman.role, companyId: foreman.companyId }
    : undefined;
}

/** The seat that a new invite asks for. One for a foreman need not name his company. */
export function checkInviteSeat(setup: Setup, { role, companyId, foremanId }: InviteTerms): Seat {
  const seat = foremanId === null ? { role, companyId } : seatOfForeman(setup, foremanId);
  if (!seat)
    throw invalidField('foremanId', 'must be a foreman of this project with no account. If he is new, sync first.');
  if (role !== seat.role) throw invalidField('role', 'must be lastPlanner for a foreman.');
  if (companyId !== null && companyId !== seat.companyId) throw invalidField('companyId', "must be the foreman's.");
  checkSeat(setup, seat);
  return seat;
}

/** Undefined once its company or foreman is gone. It is worked out, so undoing a deletion brings the invite back. */
export function seatOffered(setup: Setup, { role, companyId, foremanId }: InviteTerms): Seat | undefined {
  const seat = foremanId === null ? { role, companyId } : seatOfForeman(setup, foremanId);
  return seat && !lacksCompany(setup, seat) ? seat : undefined;
}
