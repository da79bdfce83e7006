import type en from '../en/update';

export default {} satisfies typeof en;
