import type en from '../en/insights';

export default {
  allCompanies: 'Toda la obra',
  deletedCompany: '{{name}} (eliminada)',
  period: { label: 'Periodo', lastWeek: 'Semana pasada', recent: 'Últimas 12 semanas', job: 'Desde el inicio' },
  slipped_one: '{{count}} aplazada',
  slipped_other: '{{count}} aplazadas',
  addedAfter_one: '{{count}} añadida después',
  addedAfter_other: '{{count}} añadidas después',
  byWeek: 'PPC por semana',
  series: { ppc: 'PPC', kept: 'Según lo prometido' },
  keptShort: '{{share}} según lo prometido',
  keptMeans:
    '«Según lo prometido» es más estricto que el PPC: los compromisos aplazados y retirados cuentan en contra, y lo añadido después no cuenta.',
  chart:
    'Gráfico de líneas del PPC y de lo cumplido según lo prometido, por semana. La lista «Semana a semana» tiene las mismas cifras.',
  soFar: 'hasta ahora',
  weeks: 'Semana a semana',
  earlierWeeks: 'Mostrar semanas anteriores',
  companies: 'Empresas',
  locations: 'Ubicaciones',
  column: { company: 'Empresa', ppc: 'PPC', kept: 'Según lo prometido', commonest: 'Causa más frecuente' },
  andMore: '{{names}} y\u00a0{{others}}\u00a0más',
  misses: {
    title: 'Causas de incumplimiento',
    hint: 'Elige una causa para ver sus incumplimientos.',
    none: 'Ningún incumplimiento en este periodo.',
    noReason: 'Aún sin causa',
    sheet: '{{reason}}',
  },
  slips: {
    title: 'Causas de aplazamiento',
    hint: 'Un compromiso se aplaza cuando, ya en firme, se retrasa o se acorta.',
    none: 'Ningún compromiso se aplazó en este periodo.',
    noReason: 'Sin causa indicada',
    sheet: 'Aplazamientos: {{reason}}',
  },
  empty: 'Aún no hay nada que contar',
  emptyHelp: 'El PPC y las causas aparecen aquí cuando los compromisos se marcan como completados o no completados.',
} satisfies typeof en;
