export default {
  label: 'Search',
  choices: 'Search {{count, number}} choices',
  all: 'Show all {{count, number}}',
  noMatch: 'Nothing matches. Try other words.',
};
