export default {
  title: 'Offline',
};
