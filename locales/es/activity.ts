import type en from '../en/activity';

export default {
  title: 'Actividad',
} satisfies typeof en;
