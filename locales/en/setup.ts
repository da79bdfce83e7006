export default {
  title: 'Setup',
};
