import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createStore } from 'zustand/vanilla';

import { useShownWeek } from '@/hooks/board/useShownWeek';
import { ProjectContext } from '@/hooks/useProject';
import { applyChange, blankActivity } from '@/models/changes/applyChange';
import { DAYS, promised, setup, waiting, WEEK } from '@/models/board/testing/plan';
import { RULES } from '@/models/testing/story';
import * as draftTo from '@/models/changes/drafts';
import { ActivityIndex } from '@/services/sync/view/activityIndex';
import { renderOnPhone } from '@/testing/render';

import { Board } from './Board';

const mockDrawn: string[] = [];
jest.mock('./cards/CardContent', () => {
  const real = jest.requireActual('./cards/CardContent');
  const CardContent = (props) => {
    mockDrawn.push(props.face.title);
    return real.CardContent(props);
  };
  return { ...real, CardContent };
});

/** The board over the device's own index of activities, with edits applied at once and left pending. */
async function showBoard(activities, { loaded = true } = {}) {
  const index = new ActivityIndex();
  for (const activity of activities) index.set(activity.id, activity);
  const plan = (isWhole: boolean) => ({
    ...{ setup, isWhole, hasWeek: () => isWhole, activity: (id) => index.byId.get(id) },
    ...{ week: (week) => index.week(week), backlog: () => index.backlog() },
    ...{ weeks: () => index.weeks(), deleted: () => index.deleted(), all: () => index.live() },
  });
  const state = createStore(() => ({
    ...{ plan: plan(loaded), today: DAYS[2], thisWeek: WEEK, pendingIds: new Set(), preferences: {}, absence: null },
  }));
  const sync = {
    state,
    now: () => 1,
    newId: () => `new-${index.byId.size}`,
    setPreference: (name, value) =>
      state.setState(({ preferences }) => ({ preferences: { ...preferences, [name]: value } })),
    async edit(drafts) {
      for (const draft of drafts) {
        const before = index.byId.get(draft.targetId) ?? blankActivity(draft.targetId);
        index.set(draft.targetId, applyChange(before, { ...draft, at: 1, atWeek: WEEK, by: 'Maria' }, RULES));
        state.setState(({ pendingIds }) => ({
          plan: plan(true),
          pendingIds: new Set([...pendingIds, draft.targetId]),
        }));
      }
      return { saved: true, undo: [] };
    },
  };
  const onOpen = jest.fn();
  const Screen = () => <Board shown={useShownWeek(undefined)} onWeek={() => {}} onOpen={onOpen} />;
  await renderOnPhone(
    <GestureHandlerRootView>
      <NavigationContainer>
        <ProjectContext value={{ sync, userId: 'Maria' } as never}>
          <Screen />
        </ProjectContext>
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
  return { sync, onOpen, finishLoading: () => state.setState({ plan: plan(true) }) };
}

const busyWeek = Array.from({ length: 300 }, (_, number) => promised(`Job ${1000 + number}`, number % 5));
const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it.each([
  ['Complete', draftTo.complete(busyWeek[0], WEEK)],
  // The reason takes a line of its own, which pushes down every card below.
  ['Incomplete', draftTo.incomplete(busyWeek[0], WEEK, { category: 'prerequisiteWork' })],
])('marking a card %s redraws that card and no other', async (status, draft) => {
  const { sync } = await showBoard([...busyWeek, waiting('Later')]);
  press(/^Backlog/);
  mockDrawn.length = 0;
  await act(() => sync.edit([draft]));
  expect(screen.getByLabelText(new RegExp(`^Job 1000, ${status}, .*Not yet synced$`))).toBeTruthy();
  expect(mockDrawn).toEqual(['Job 1000']);
});

it('draws only the cards near the viewport, and counts them all', async () => {
  await showBoard(busyWeek);
  expect(screen.getByTestId('ppc')).toHaveTextContent('—PPC so far300 open');
  expect(screen.getAllByTestId('card').length).toBeLessThan(150);
  expect(screen.queryByText('Job 1299')).toBeNull();
  fireEvent.scroll(screen.getByTestId('board-scroller'), { nativeEvent: { contentOffset: { y: 100_000 } } });
  expect(screen.getByText('Job 1299')).toBeTruthy();
  expect(screen.queryByText('Job 1000')).toBeNull();
});

it('shows no figure for a week that is only partly read', async () => {
  const { finishLoading } = await showBoard([promised('Done', 0, 0, {}, { outcome: 'complete' })], { loaded: false });
  expect(screen.getByTestId('ppc')).toHaveTextContent('PPC so farLoading…');
  expect(screen.queryByText(/%|—/)).toBeNull();
  act(finishLoading);
  expect(screen.getByTestId('ppc')).toHaveTextContent('100%PPC so far1 of 1');
});

it('adds a promise to a tapped day, and opens it', async () => {
  const { onOpen } = await showBoard([]);
  press('Add to Electrical on Thu 7');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Set panels');
  await act(async () => fireEvent(screen.getByLabelText('Title'), 'submitEditing'));
  press(/^Set panels, Committed, Thu 7, .*Amir/);
  expect(onOpen).toHaveBeenCalledWith('new-0', WEEK);
});

it('moves a card to the day on which the long press ends', async () => {
  // Jest lays nothing out, so the lanes are said to fill the window.
  View.prototype.getBoundingClientRect = () => ({ left: 0, top: 0, width: 2000, height: 2000 });
  await showBoard([promised('Pour', 3)]);
  const over = (column: number) => ({
    absoluteX: StyleSheet.flatten(screen.getByTestId(`day-${column}`).props.style).left + 20,
    absoluteY: 150,
  });
  await act(async () => fireGestureHandler(getByGestureTestId('drag'), [over(3), over(3), over(1), over(2)]));
  expect(screen.getByLabelText(/^Pour, Committed, Wed 6/)).toBeTruthy();
});

it('filters from the sheet', async () => {
  await showBoard([promised('Pour', 2), promised('Wire', 2, 2, { companyId: 'Electrical' })]);
  press('Filter');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Electrical' }));
  press('Done');
  expect(screen.getByTestId('card')).toHaveTextContent(/Wire/);
});

it('selects a day and completes its cards together', async () => {
  await showBoard([promised('Pour', 2), promised('Wire', 1, 3, { companyId: 'Electrical' }), promised('Strip', 3)]);
  press('Wed 6');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  await act(async () => press('Complete'));
  expect(screen.getByTestId('ppc')).toHaveTextContent('100%PPC so far2 of 2 · 1 open');
  expect(screen.queryByRole('checkbox')).toBeNull();
});
