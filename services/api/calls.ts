import type { Invite, Offer } from '@/models/schemas/invites';
import type { Calendar, Member, Project, User } from '@/models/types';
import { parseAnswer } from './transport';
import { ApiError, type Api, type ApiRequest } from './types';

export type Assignment = Pick<Member, 'role' | 'companyId'>;

/** Marks a retry. See `useServerCall`. */
type Once = { requestId: string };

export interface Roster {
  emails: Map<string, string>;
  invites: Invite[];
}

/** The server said no. After any other failure it may have done what was asked. */
export const wasRefused = (error: unknown): boolean =>
  error instanceof ApiError && error.status >= 400 && error.status < 500;

export const ask = async <Answer>(api: Api, request: ApiRequest): Promise<Answer> =>
  parseAnswer<Answer>(await api(request));

const projectPath = (projectId: string): string => `/projects/${encodeURIComponent(projectId)}`;
const memberPath = (projectId: string, userId: string): string =>
  `${projectPath(projectId)}/members/${encodeURIComponent(userId)}`;

// These calls need a connection. Each rejects with an `ApiError`. Plan data goes through services/sync instead.

export async function fetchAccount(api: Api): Promise<User> {
  return (await ask<{ user: User }>(api, { method: 'GET', path: '/account' })).user;
}

export async function renameAccount(api: Api, displayName: string): Promise<User> {
  return (await ask<{ user: User }>(api, { method: 'PATCH', path: '/account', body: { displayName } })).user;
}

export async function changePassword(api: Api, body: { currentPassword: string; newPassword: string }): Promise<void> {
  await api({ method: 'POST', path: '/account/password', body });
}

export const createProject = (api: Api, body: Calendar & Once & { name: string }): Promise<Project> =>
  ask(api, { method: 'POST', path: '/projects', body });

export async function deleteProject(api: Api, projectId: string): Promise<void> {
  await api({ method: 'DELETE', path: projectPath(projectId) });
}

export async function fetchRoster(api: Api, projectId: string): Promise<Roster> {
  const read = <Answer>(list: string): Promise<Answer> =>
    ask(api, { method: 'GET', path: `${projectPath(projectId)}/${list}` });
  const [{ members }, { invites }] = await Promise.all([
    read<{ members: (Member & { email: string })[] }>('members'),
    read<{ invites: Invite[] }>('invites'),
  ]);
  return { emails: new Map(members.map(({ userId, email }) => [userId, email])), invites };
}

export type NewInvite = Assignment & Pick<Invite, 'foremanId'>;

export const createInvite = (api: Api, projectId: string, body: NewInvite & Once): Promise<Invite> =>
  ask(api, { method: 'POST', path: `${projectPath(projectId)}/invites`, body });

export async function cancelInvite(api: Api, { projectId, id }: Invite): Promise<void> {
  await api({ method: 'DELETE', path: `${projectPath(projectId)}/invites/${encodeURIComponent(id)}` });
}

export const previewInvite = (api: Api, code: string): Promise<Offer> =>
  ask(api, { method: 'POST', path: '/invites/preview', body: { code } });

/** Resolves to the id of the project that was joined. */
export async function redeemInvite(api: Api, code: string): Promise<string> {
  return (await ask<{ projectId: string }>(api, { method: 'POST', path: '/invites/redeem', body: { code } })).projectId;
}

/** The fields that were changed, and in `was` what they replace. */
export type MemberEdit = Partial<Assignment> & { was: Partial<Assignment> };

export const updateMember = (api: Api, projectId: string, userId: string, body: MemberEdit): Promise<Member> =>
  ask(api, { method: 'PATCH', path: memberPath(projectId, userId), body });

export async function giveNameBack(api: Api, { projectId, userId }: Member, foremanId: string): Promise<void> {
  await api({ method: 'DELETE', path: `${memberPath(projectId, userId)}/foremen/${encodeURIComponent(foremanId)}` });
}

/** With one's own id, this leaves the project. */
export async function removeMember(api: Api, projectId: string, userId: string): Promise<void> {
  await api({ method: 'DELETE', path: memberPath(projectId, userId) });
}
