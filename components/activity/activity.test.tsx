import { act, fireEvent, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { hideToast } from '@/components/ui';
import { ProjectContext } from '@/hooks/useProject';
import { DAYS, planner, promised, setup, WEEK } from '@/models/board/testing/plan';
import { commitmentsIn } from '@/models/plan/promises';
import { renderOnPhone } from '@/testing/render';

import { HistoryLog } from './HistoryLog';
import { MarkButtons } from './MarkButtons';
import { ReasonPickerHost } from './ReasonPicker';

const activity = promised('Pour deck', 2);
const [commitment] = commitmentsIn([activity], WEEK, WEEK);

/** Stands in for a project whose storage is full or whose server is out of reach, which a browser test cannot stage. */
function renderInProject(element, answers) {
  const state = createStore(() => ({
    plan: { setup, activity: () => activity },
    today: DAYS[2],
    thisWeek: WEEK,
    absence: null,
  }));
  return renderOnPhone(
    <ProjectContext
      value={{ sync: { state, now: Date.now, undoOf: () => undefined, ...answers }, userId: planner.userId }}
    >
      {element}
      <ReasonPickerHost />
    </ProjectContext>,
  );
}

const press = (label) => act(async () => void fireEvent.press(screen.getByText(label)));

afterEach(() => act(hideToast));

test('the reason picker stays open with its note when the save fails', async () => {
  const edit = jest
    .fn()
    .mockResolvedValueOnce({ saved: false, problem: { code: 'not_saved' } })
    .mockResolvedValueOnce({ saved: true, undo: [] });
  await renderInProject(<MarkButtons commitment={commitment} run={(action) => action()} />, { edit });
  await press('Incomplete');
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'No pump');
  await press('Equipment');
  await screen.findByText(/^Not saved/);

  await press('Equipment');
  expect(screen.queryByText('Why was it missed?')).toBeNull();
  expect(edit.mock.lastCall[0]).toMatchObject([{ week: WEEK, reason: { category: 'equipment', note: 'No pump' } }]);
  expect(screen.getByText('Incomplete: Equipment')).toBeTruthy();
});

test('the history names people and values, and marks what lost, came late or is out of reach', async () => {
  const at = Date.parse('2027-01-06T08:00:00Z');
  const event = (by, edits, rest = {}) => ({ seq: 1, at, by, arrivedAt: null, week: WEEK, edits, ...rest });
  const events = [
    event('Amir', [{ field: 'locationId', from: 'Roof', to: 'East', lost: true }], { arrivedAt: at + 7_200_000 }),
    event('Maria', [
      { field: 'committedWeek', from: WEEK, to: '', lost: false },
      { field: 'status', from: 'committed', to: 'backlog', lost: false },
      { field: 'wbsId', from: 'code', to: '', lost: false },
    ]),
  ];
  await renderInProject(<HistoryLog activity={activity} />, { historyOf: async () => ({ events, whole: false }) });
  await screen.findByText('Amir');
  for (const line of [
    'Location: Roof → Level 1 › East',
    'Replaced by another change',
    'Reached the server 6 Jan 2027, 10:00',
    'Moved it from 4–10 Jan to the backlog',
    'Work breakdown cleared (was 03-100 · Formwork)',
    'Older history is on the server. Connect to see it.',
  ]) {
    expect(screen.getByText(line)).toBeTruthy();
  }
  expect(screen.queryByText(/^Status/)).toBeNull();
});
