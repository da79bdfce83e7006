export default {
  lines: '{{count}} lines. Enter adds each by itself.',
};
