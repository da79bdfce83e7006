import type { Page } from '@playwright/test';
import { type ActivitySeed, signIn, type TestProject } from '../support';

export const sheet = (page: Page, title: string) => page.getByRole('dialog', { name: title, exact: true });

export const button = (within: Pick<Page, 'getByRole'>, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const field = (within: Pick<Page, 'getByLabel'>, name: string) => within.getByLabel(name, { exact: true });

export const reasonPicker = (page: Page) => sheet(page, 'Why was it missed?');

export const leaveQuestion = (page: Page) => sheet(page, 'What happens to this commitment?');

export const row = (page: Page, title: string) => page.getByTestId('commitment').filter({ hasText: title });

/** Seeds one activity and opens it as the project's owner. */
export async function openSeeded(page: Page, project: TestProject, seed: ActivitySeed) {
  const [id] = await project.addActivities([seed]);
  await signIn(page, project.owner, project.path(`activities/${id}`));
  const detail = sheet(page, seed.title);
  await detail.waitFor();
  return { id, detail };
}

/** For `expect.poll`: the server's copy of an activity. */
export const onServer = (project: TestProject, title: string) => () => project.activity(title);

export const copiesOf = (project: TestProject, title: string) => async () =>
  (await project.snapshot()).activities.filter((each) => each.title === title && !each.deleted);
