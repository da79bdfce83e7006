import type en from '../en/insights';

export default {
  title: 'Análisis',
} satisfies typeof en;
