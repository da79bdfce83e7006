import { act, fireEvent, screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createStore } from 'zustand/vanilla';

import { hideToast } from '@/components/ui';
import { ProjectContext } from '@/hooks/useProject';
import { DAYS, promised, setup, WEEK } from '@/models/board/testing/plan';
import { NO_FILTER } from '@/models/plan/filters';
import { renderOnPhone } from '@/testing/render';

import { PrintButton } from './PrintButton';

const mockFiles = new Map<string, unknown>();
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    create() {}
    write(content: unknown) {
      mockFiles.set(this.uri, content);
    }
    async move(to: { uri: string }) {
      mockFiles.set(to.uri, mockFiles.get(this.uri));
    }
  },
}));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async ({ html }) => {
    mockFiles.set('file:///cache/Print/1.pdf', html);
    return { uri: 'file:///cache/Print/1.pdf' };
  }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// Jest cannot run an `import()`.
jest.mock('@/services/sheets/load', () => ({ loadSheets: async () => require('@/services/export/writeFiles') }));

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

async function shared() {
  await act(async () => {});
  expect(screen.queryAllByText('Export').length).toBe(0);
  expect(shareAsync).toHaveBeenCalledTimes(1);
  const [uri, { mimeType }] = (shareAsync as jest.Mock).mock.calls[0];
  return { uri, mimeType, content: mockFiles.get(uri) as string };
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => act(hideToast));

it('shares the week as one landscape PDF on the chosen paper, even when tapped twice', async () => {
  await openSheet();
  press('Letter', 'radio');
  press('Share as PDF');
  press('Share as PDF');
  const { uri, mimeType, content } = await shared();
  expect([uri, mimeType]).toEqual(['file:///cache/Clinic - Weekly work plan - 2027-01-04.pdf', 'application/pdf']);
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 792, height: 612 }));
  expect(new Set(content.match(/&lt;i&gt;Job \d+\./g)).size).toBe(80);
  expect(content).toContain('page 4 of 4');
});

it('shares an export as a file', async () => {
  await openSheet();
  press(/\.xlsx/);
  const { uri, content } = await shared();
  expect(uri).toBe('file:///cache/Clinic - Week of 2027-01-04.xlsx');
  expect(String.fromCharCode(...(content as unknown as Uint8Array).slice(0, 2))).toBe('PK');
});

it('says so when the PDF cannot be made, and stays open for another try', async () => {
  (printToFileAsync as jest.Mock).mockRejectedValueOnce(new Error('No space left'));
  await openSheet();
  press('Share as PDF');
  expect(await screen.findByText(/The file could not be made/)).toBeTruthy();
  press('Share as PDF');
  expect((await shared()).mimeType).toBe('application/pdf');
});
