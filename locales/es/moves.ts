import type en from '../en/moves';

export default {} satisfies typeof en;
