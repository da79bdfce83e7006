export default {
  title: 'Commitments',
};
