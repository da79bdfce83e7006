import type en from '../en/sync';

export default {
  title: 'Sin conexión',
} satisfies typeof en;
