import type en from '../en/waiting';

export default {
  promise: {
    title: 'Este trabajo no está listo',
    message_one: '«{{title}}» aún espera a {{names}}.',
    message_other: '{{count}} actividades aún esperan a {{names}}.',
    confirm: 'Comprometer de todos modos',
  },
  leftOut_one: '{{count}} queda fuera: espera a una restricción',
  leftOut_other: '{{count}} quedan fuera: esperan a una restricción',
  andMore: '{{names}} y {{count}} más',
} satisfies typeof en;
