import type en from '../en/commitments';

export default {
  view: { label: 'Vista', week: 'Mi semana', huddle: 'Reunión diaria', constraints: 'Restricciones' },
  scope: { label: 'De quién son los compromisos', mine: 'Míos', company: 'Mi empresa', everyone: 'Todos' },
  needsReason: 'Falta la causa · {{week}}',
  openToMark: 'Ábrela para marcar {{days}}',
  due: 'Para el {{day}}',
  dueToday: 'Para hoy',
  marked: 'Marcadas esta semana',
  replanned: 'Replanificada',
  lastWeekPpc: 'PPC de la semana pasada',
  crewToday: 'Cuadrilla hoy: {{count, number}}',
  empty: {
    mine: 'No tienes compromisos esta semana',
    company: 'Tu empresa no tiene compromisos esta semana',
    everyone: 'No hay nada comprometido para esta semana',
    huddle: 'No hay trabajo comprometido para hoy, ni atrasado',
    filtered: 'Nada coincide con el filtro',
    help: 'El trabajo comprometido en el tablero aparece aquí por día, listo para marcarlo como completado o no.',
    openBoard: 'Abrir el tablero',
  },
  showAll: 'Ver todo',
  othersNeedReason_one: 'Falta la causa de un compromiso que no está en esta lista.',
  othersNeedReason_other: 'Falta la causa de {{count, number}} compromisos que no están en esta lista.',
  listMarked_one: 'Esta lista está marcada. Queda otro compromiso abierto esta semana.',
  listMarked_other: 'Esta lista está marcada. Quedan otros {{count, number}} compromisos abiertos esta semana.',
  allMarked: 'Todo está marcado. No queda nada por cerrar.',
} satisfies typeof en;
