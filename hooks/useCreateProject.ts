import { getCalendars } from 'expo-localization';

import { currentLanguage } from '@/config/i18n';
import { cleanText } from '@/models/text';
import type { Project } from '@/models/types';
import { isTimeZone } from '@/models/plan/weeks';
import { createProject, deleteProject, wasRefused } from '@/services/api/calls';
import { fillSampleProject } from '@/services/sample';

import { useAccount } from './useAccount';

export type NewProject = Pick<Project, 'name' | 'weekStartDay'>;

/** Each resolves to the new project's id, and rejects with an `ApiError`. */
interface ProjectMakers {
  createEmpty(values: NewProject, requestId: string): Promise<string>;
  createSample(name: string, requestId: string): Promise<string>;
}

function deviceTimeZone(): string {
  const [{ timeZone }] = getCalendars();
  return timeZone && isTimeZone(timeZone) ? timeZone : 'UTC';
}

export function useCreateProject(): ProjectMakers {
  const { api, workspace, userId, deviceId } = useAccount();
  const create = ({ name, weekStartDay }: NewProject, requestId: string): Promise<Project> =>
    createProject(api, { name: cleanText(name), weekStartDay, timeZone: deviceTimeZone(), requestId });

  return {
    async createEmpty(values, requestId) {
      const { id } = await create(values, requestId);
      await workspace.refreshList();
      return id;
    },
    async createSample(name, requestId) {
      const project = await create({ name, weekStartDay: 1 }, requestId);
      try {
        await fillSampleProject({ api, project, userId, deviceId, language: currentLanguage() });
      } catch (error) {
        // Otherwise a retry finds the same project, and finishes filling it.
        if (wasRefused(error)) await deleteProject(api, project.id);
        throw error;
      }
      await workspace.refreshList();
      return project.id;
    },
  };
}
