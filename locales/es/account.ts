import type en from '../en/account';

export default {
  title: 'Cuenta',
} satisfies typeof en;
