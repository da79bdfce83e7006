export default {
  scope: { label: 'Whose commitments', mine: 'Mine', company: 'My company', everyone: 'Everyone' },
  needsReason: 'Needs reason · {{week}}',
  due: 'Due {{day}}',
  dueToday: 'Due today',
  marked: 'Marked this week',
  movedOn: 'Has moved on',
  empty: {
    mine: 'You have no commitments this week',
    company: 'Your company has no commitments this week',
    everyone: 'Nothing is promised for this week',
    help: 'Work promised on the board shows here by day, ready to be marked complete or incomplete.',
    openBoard: 'Open the board',
  },
  allMarked: 'Everything is marked. Nothing is left to close out.',
};
