import { getCalendars } from 'expo-localization';

import { cleanText } from '@/models/text';
import type { Project } from '@/models/types';
import { isTimeZone } from '@/models/weeks';
import { createProject } from '@/services/api/calls';

import { useAccount } from './useAccount';

export type NewProject = Pick<Project, 'name' | 'weekStartDay'>;

/** Each resolves to the new project's id, and rejects with an `ApiError`. */
interface ProjectMakers {
  createEmpty(values: NewProject): Promise<string>;
}

function deviceTimeZone(): string {
  const [{ timeZone }] = getCalendars();
  return timeZone && isTimeZone(timeZone) ? timeZone : 'UTC';
}

export function useCreateProject(): ProjectMakers {
  const { api, workspace } = useAccount();
  const create = ({ name, weekStartDay }: NewProject): Promise<Project> =>
    createProject(api, { name: cleanText(name), weekStartDay, timeZone: deviceTimeZone() });

  return {
    async createEmpty(values) {
      const { id } = await create(values);
      await workspace.refreshList();
      return id;
    },
  };
}
