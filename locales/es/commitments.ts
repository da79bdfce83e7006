import type en from '../en/commitments';

export default {
  scope: { label: 'De quién son los compromisos', mine: 'Míos', company: 'Mi empresa', everyone: 'Todos' },
  needsReason: 'Falta la causa · {{week}}',
  due: 'Para el {{day}}',
  dueToday: 'Para hoy',
  marked: 'Marcadas esta semana',
  movedOn: 'Ya se movió',
  empty: {
    mine: 'No tienes compromisos esta semana',
    company: 'Tu empresa no tiene compromisos esta semana',
    everyone: 'No hay nada comprometido para esta semana',
    help: 'El trabajo comprometido en el tablero aparece aquí por día, listo para marcarlo como completado o no.',
    openBoard: 'Abrir el tablero',
  },
  allMarked: 'Todo está marcado. No queda nada por cerrar.',
} satisfies typeof en;
