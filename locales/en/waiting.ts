export default {
  promise: {
    title: 'This work is not ready',
    message_one: '“{{title}}” still waits for {{names}}.',
    message_other: '{{count}} activities still wait for {{names}}.',
    confirm: 'Promise anyway',
  },
  leftOut_one: '{{count}} left out: it waits for a constraint',
  leftOut_other: '{{count}} left out: they wait for a constraint',
  andMore: '{{names}} and {{count}} more',
};
