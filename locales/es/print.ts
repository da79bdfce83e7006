import type en from '../en/print';

export default {} satisfies typeof en;
