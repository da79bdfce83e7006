import type en from '../en/board';

export default {
  title: 'Tablero',
} satisfies typeof en;
