/**
 * Bugs that an offline app could well have. `npm run simulation:planted` shows that the simulation catches each,
 * and by that `check` where one is named.
 */
export const PLANTED_BUGS: Record<string, { file: string; right: string; wrong: string; check?: string }> = {
  'a retry is applied again': {
    file: 'server/plan/writing/batch.ts',
    right: 'const earlier = answered.get(change.id);',
    wrong: 'const earlier = undefined; if (answered.has(change.id)) change = { ...change, id: change.id + this.seq };',
  },
  'an entry leaves the queue before it is kept and stored': {
    file: 'services/sync/exchange/storeAnswer.ts',
    right: 'const record = async (): Promise<void> => {',
    wrong: 'await queue.remove(accepted); const record = async (): Promise<void> => {',
  },
  'changes are replayed in order of arrival': {
    file: 'models/changes/undo.ts',
    right: 'a.at - b.at || (a.id < b.id ? -1 : 1)',
    wrong: '(a.seq ?? a.event.seq) - (b.seq ?? b.event.seq)',
  },
  "the device's clock is trusted": {
    file: 'services/sync/clock/serverClock.ts',
    right: 'this.device.now() + this.offset',
    wrong: 'this.device.now()',
  },
  'a cursor is known by its number alone': {
    file: 'server/plan/store/log.ts',
    right: "randomBytes(4).toString('base64url')",
    wrong: "'same'",
  },
  "the socket's difference is taken whatever it follows": {
    file: 'services/sync/exchange/exchange.ts',
    right: 'live.after !== snapshot.cursor',
    wrong: '!snapshot.cursor',
  },
  'a failed sync is not tried again': {
    file: 'services/sync/scheduler.ts',
    right: 'againInMs !== null && !this.stopped',
    wrong: 'againInMs !== null && succeeded && !this.stopped',
  },
  'a push adds no day at the end': {
    file: 'models/moves/moveDays.ts',
    right: 'runFrom(next, allLost.length,',
    wrong: 'runFrom(next, 0,',
    check: 'No day is lost',
  },
  'the backlog forgets the rest of promised work': {
    file: 'models/plan/promises.ts',
    right: "!finished || status === 'backlog'",
    wrong: "status === 'backlog'",
    check: 'Unfinished work is on some list',
  },
  'work that is already done counts again when it is completed': {
    file: 'models/changes/steps/applyResult.ts',
    right: "{ outcome: 'complete', reason: null,",
    wrong: "{ outcome: 'complete', doneIn: null, reason: null,",
    check: 'Work is complete once',
  },
  'a re-plan forgets an unmarked miss': {
    file: 'models/plan/promises.ts',
    right: '(week < thisWeek && enteredIn <= week)',
    wrong: 'false',
    check: 'A miss vanishes',
  },
  'a new start day that is sent again leaves other weeks alone': {
    file: 'server/plan/writing/project-changes.ts',
    right: 'if (!first) return undefined;',
    wrong: 'return undefined;',
    check: 'Another order of arrival',
  },
};
