import type en from '../en/commitments';

export default {
  title: 'Compromisos',
} satisfies typeof en;
