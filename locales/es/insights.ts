import type en from '../en/insights';

export default {
  allCompanies: 'Toda la obra',
  total: 'PPC, últimas 12 semanas',
  byWeek: 'PPC por semana',
  chart: 'Gráfico de líneas del PPC de las últimas 12 semanas. La lista «Semana a semana» tiene las mismas cifras.',
  weekNumber: 'S{{number}}',
  soFar: 'hasta ahora',
  weeks: 'Semana a semana',
  reasons: 'Causas de incumplimiento',
  reasonsHint: 'Elige una causa para ver sus incumplimientos.',
  noReason: 'Aún sin causa',
  bar: '{{reason}} ({{count}})',
  noMisses: 'Ningún incumplimiento en las últimas 12 semanas.',
  empty: 'Aún no hay nada que contar',
  emptyHelp: 'El PPC y las causas aparecen aquí cuando los compromisos se marcan como completados o no completados.',
} satisfies typeof en;
