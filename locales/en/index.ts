import account from './account';
import activity from './activity';
import board from './board';
import commitments from './commitments';
import common from './common';
import importing from './import';
import insights from './insights';
import moves from './moves';
import print from './print';
import search from './search';
import setup from './setup';
import sync from './sync';
import update from './update';
import waiting from './waiting';

export default {
  account,
  activity,
  board,
  commitments,
  common,
  import: importing,
  insights,
  moves,
  print,
  search,
  setup,
  sync,
  update,
  waiting,
};
