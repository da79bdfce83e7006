import type en from '../en/setup';

export default {
  title: 'Configuración',
} satisfies typeof en;
