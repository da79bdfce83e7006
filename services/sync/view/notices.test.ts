import { expect, test } from 'vitest';
import type { Activity, Setup } from '@/models/types';
import { noticesIn } from './notices';

const DAY = 86_400_000;
const lost = (changeId: string, day: number, other: object = {}) => ({
  changeId,
  by: 'me',
  deviceId: 'here',
  arisenAt: day * DAY,
  ...other,
});

test('tells the recent losses of this user on this device, oldest first', () => {
  const conflicts = [
    lost('work', 38),
    lost('from a snapshot that names no device', 39, { deviceId: undefined }),
    lost('old', 9),
    lost('theirs', 39, { by: 'them' }),
    lost('elsewhere', 39, { deviceId: 'there' }),
  ];
  const setup = { project: {}, companies: [{ conflicts: [lost('company', 20)] }], locations: [], workBreakdowns: [] };
  const notices = noticesIn(
    [{ conflicts } as unknown as Activity],
    setup as unknown as Setup,
    { userId: 'me', deviceId: 'here' },
    40 * DAY,
  );
  expect(notices.map(({ conflict }) => conflict.changeId)).toEqual([
    'company',
    'work',
    'from a snapshot that names no device',
  ]);
});
