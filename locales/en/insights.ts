export default {
  title: 'Insights',
};
