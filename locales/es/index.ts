import account from './account';
import activity from './activity';
import board from './board';
import commitments from './commitments';
import common from './common';
import insights from './insights';
import setup from './setup';
import sync from './sync';

export default { account, activity, board, commitments, common, insights, setup, sync };
