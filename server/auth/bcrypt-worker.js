// Runs in a worker thread, which loads it without a TypeScript step.
const bcrypt = require('bcryptjs');

module.exports = ({ password, hash, cost }) =>
  hash === undefined ? bcrypt.hashSync(password, cost) : bcrypt.compareSync(password, hash);
