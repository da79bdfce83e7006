import type en from '../en/search';

export default {
  label: 'Buscar',
  choices: 'Buscar entre {{count, number}} opciones',
  all: 'Ver la lista completa ({{count, number}})',
  noMatch: 'Nada coincide. Prueba con otras palabras.',
} satisfies typeof en;
