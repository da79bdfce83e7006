import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { showSystemSheet } from '@/services/platform/systemSheet';
import { renderOnPhone } from '@/testing/render';
import { confirm, DateField, hideToast, Select, Sheet, showToast } from '.';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a confirmation resolves to the answer given', async () => {
  await renderOnPhone(<></>);
  for (const [button, expected] of [
    ['Delete', true],
    ['Cancel', false],
  ]) {
    let answer;
    act(() => void (answer = confirm({ title: 'Sure?', confirmLabel: 'Delete' })));
    press(button);
    expect(await answer).toBe(expected);
  }
});

test('a toast shows once while a sheet is open, and its action runs', async () => {
  await renderOnPhone(<Sheet title="Filter" onClose={() => {}} />);
  const undo = jest.fn();
  act(() => showToast({ message: 'Moved', action: { label: 'Undo', onPress: undo } }));
  expect(screen.getAllByText('Moved')).toHaveLength(1);
  press('Undo');
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Moved')).toBeNull();
  act(hideToast);
});

test('the picker gives back the value in its own type, zero included', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 0, label: 'Sunday' },
    { value: 1, label: 'Monday' },
  ];
  await renderOnPhone(<Select label="Week starts on" value={1} options={options} onChange={onChange} />);
  if (Platform.OS === 'ios') press('Week starts on');
  fireEvent(screen.UNSAFE_getAllByProps({ selectedValue: '1' })[0], 'valueChange', '0');
  if (Platform.OS === 'ios') press('Done');
  expect(onChange).toHaveBeenCalledWith(0);
});

test('a date field shows its calendar day, and can be cleared', async () => {
  const onChange = jest.fn();
  await renderOnPhone(<DateField label="Start" value="2027-01-06" onChange={onChange} />);
  expect(screen.getByText('Wed 6 Jan')).toBeTruthy();
  press('Clear Start');
  expect(onChange).toHaveBeenCalledWith(null);
});

test('a sheet puts away a keyboard that was open before it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await renderOnPhone(<Sheet title="Filter" onClose={() => {}} />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});

const onIos = Platform.OS === 'ios' ? test : test.skip;

onIos('the wheel gives one value, on Done, and none when it is closed', async () => {
  const onChange = jest.fn();
  const options = ['Labor', 'Materials', 'Weather'].map((value) => ({ value, label: value }));
  await renderOnPhone(<Select label="Reason" value="Labor" options={options} onChange={onChange} />);
  const turn = (from, to) => fireEvent(screen.UNSAFE_getAllByProps({ selectedValue: from })[0], 'valueChange', to);
  for (const end of ['Close', 'Done']) {
    press('Reason');
    turn('Labor', 'Materials');
    expect(onChange).not.toHaveBeenCalled();
    turn('Materials', 'Weather');
    press(end);
  }
  expect(onChange.mock.calls).toEqual([['Weather']]);
});

onIos('sheets come back after the system’s, also after one that never reports its end', async () => {
  await renderOnPhone(<Sheet title="Invite" onClose={() => {}} />);
  await act(() => showSystemSheet(() => Promise.reject(new Error('Refused'))).catch(() => {}));
  expect(screen.getByText('Invite')).toBeVisible();

  act(() => void showSystemSheet(() => new Promise(() => {})));
  expect(screen.getByText('Invite', { includeHiddenElements: true })).not.toBeVisible();
  act(() => void confirm({ title: 'Sure?', confirmLabel: 'Delete' }));
  expect(screen.getByText('Sure?')).toBeVisible();
  press('Cancel');
});
