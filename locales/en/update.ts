export default {
  breakdown: {
    title: 'This screen could not be shown',
    message:
      'The fault is in the app, and your saved changes are safe. If it happens again, save the log and send it to whoever runs your server.',
    reload: 'Reload the app',
  },
};
