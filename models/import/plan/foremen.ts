import { LIMITS } from '../../../constants/limits';
import { ownersFor } from '../../plan/owners';
import { listOf, live, memberOf, rowOf } from '../../plan/setup';
import type { Draft, Setup } from '../../types';
import { derivedId } from '../ids';
import { cutTo } from '../names';
import { nameKey, onceEach } from '../table';

export interface Owner {
  id: string;
  name: string;
  /** Set for a foreman without an account, whom the project has yet to get. */
  adds?: Draft<'foreman'>;
}

/** Finds an owner by name among those who can mark that company's work, or else proposes a foreman. */
export function ownerFinder(setup: Setup, mayAdd: boolean): (name: string, companyId: string) => Owner | undefined {
  const members = new Set(live(setup.members).map(({ displayName }) => nameKey(displayName)));
  const finderFor = onceEach((companyId: string) => {
    const owners = ownersFor(setup, companyId);
    return onceEach((written: string): Owner | undefined => {
      const name = cutTo(LIMITS.name, written);
      const id = derivedId(setup.project.id, `foreman ${nameKey(name)} ${companyId}`, 0);
      // One that an import made may have been renamed since, or have an account by now.
      const owner =
        owners.find(({ displayName }) => nameKey(displayName) === nameKey(name)) ??
        owners.find(({ userId }) => userId === memberOf(setup, id)?.userId);
      if (owner) return { id: owner.userId, name: owner.displayName };
      const made = rowOf(listOf(setup, 'foreman'), id);
      if (!mayAdd || members.has(nameKey(name)) || (made && !made.creationUndone) || !/\p{L}/u.test(name))
        return undefined;
      return { id, name, adds: { kind: 'foreman', targetId: id, set: { name, companyId } } };
    });
  });
  return (name, companyId) => finderFor(companyId)(name);
}
