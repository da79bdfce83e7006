import { shared } from '@/testing/phoneFiles';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { createStore } from 'zustand/vanilla';

import { hideToast } from '@/components/ui';
import { ProjectContext } from '@/hooks/useProject';
import { DAYS, promised, setup, WEEK } from '@/models/board/testing/plan';
import { NO_FILTER } from '@/models/plan/filters';
import { renderOnPhone } from '@/testing/render';

import { PrintButton } from './PrintButton';

// Jest cannot run an `import()`.
jest.mock('@/services/sheets/load', () => ({ loadSheets: async () => require('@/services/export/writeInBackground') }));

const activities = Array.from({ length: 80 }, (_, number) => promised(`<i>Job ${number}.`, number % 5));

async function openSheet() {
  const plan = {
    ...{ setup, isWhole: true, activity: () => undefined, weeks: () => [WEEK] },
    ...{ week: () => activities, backlog: () => [] },
  };
  const state = createStore(() => ({ plan, today: DAYS[2], thisWeek: WEEK, preferences: {} }));
  const sync = {
    state,
    now: () => Date.parse(DAYS[2]),
    setPreference: (name, value) => state.setState({ preferences: { [name]: value } }),
  };
  await renderOnPhone(
    <ProjectContext value={{ sync, userId: 'Maria' } as never}>
      <PrintButton week={WEEK} filter={NO_FILTER} />
    </ProjectContext>,
  );
  press('Print or share');
}

const press = (name: string | RegExp, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

async function sharedFile() {
  await waitFor(() => expect(screen.queryAllByText('Export', { includeHiddenElements: true }).length).toBe(0), {
    timeout: 10_000,
  });
  expect(shared).toHaveLength(1);
  return { ...shared[0], name: shared[0].uri.split('/').at(-1), content: String(shared[0].content) };
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => act(hideToast));

it('shares the week as one landscape PDF on the chosen paper, even when tapped twice', async () => {
  await openSheet();
  press('Letter', 'radio');
  press('Share as PDF');
  press('Share as PDF');
  const { name, mimeType, content } = await sharedFile();
  expect([name, mimeType]).toEqual(['Clinic - Weekly work plan - 2027-01-04.pdf', 'application/pdf']);
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 792, height: 612, textZoom: 100 }));
  expect(new Set(content.match(/&lt;i&gt;Job \d+\./g)).size).toBe(80);
  expect(content).toContain('page 4 of 4');
});

it('shares an export as a file', async () => {
  await openSheet();
  press(/\.xlsx/);
  const { name, content } = await sharedFile();
  expect(name).toBe('Clinic - Week of 2027-01-04.xlsx');
  expect(content.slice(0, 2)).toBe('PK');
});

it('says so when the PDF cannot be made, and stays open for another try', async () => {
  (printToFileAsync as jest.Mock).mockRejectedValueOnce(new Error('No space left'));
  await openSheet();
  press('Share as PDF');
  expect(await screen.findByText(/The file could not be made/)).toBeTruthy();
  press('Share as PDF');
  expect((await sharedFile()).mimeType).toBe('application/pdf');
});
