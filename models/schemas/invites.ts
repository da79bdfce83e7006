import { Type, type Static } from '@sinclair/typebox';
import { Role } from './setup';
import { Flag, OneOf, OrNull, Text, Timestamp } from './values';

export const inviteSchema = Type.Object({
  id: Text,
  code: OrNull(Type.String({ description: 'Shown only to the planner who made the invite.' })),
  projectId: Text,
  role: Role,
  companyId: OrNull(Text),
  foremanId: OrNull(Text),
  createdBy: Text,
  expiresAt: Timestamp,
  usedBy: OrNull(Text),
});

/** What an invite would give the person who holds its code. */
export const offerSchema = Type.Object({
  projectName: Text,
  role: Role,
  companyName: OrNull(Text),
  foremanName: OrNull(Type.String({ description: 'Whose promises the caller would take over.' })),
  isMember: { ...Flag, description: 'The caller is in the project already.' },
  leavesCompanyName: OrNull(Type.String({ description: 'The company that the caller would move away from.' })),
  effect: {
    ...OneOf(['admits', 'none', 'usedAlready']),
    description: 'With `none` the caller keeps their place and the code stays unused. `usedAlready`: by the caller.',
  },
});

export type Invite = Static<typeof inviteSchema>;
export type Offer = Static<typeof offerSchema>;
