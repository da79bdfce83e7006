import type en from '../en/common';

export default {
  appName: 'Weekboard',
  save: 'Guardar',
  cancel: 'Cancelar',
  undo: 'Deshacer',
  retry: 'Reintentar',
  close: 'Cerrar',
  back: 'Atrás',
  done: 'Listo',
  add: 'Añadir',
  delete: 'Eliminar',
  dismiss: 'Descartar aviso',
  none: 'Ninguno',
  choose: 'Elegir…',
  loading: 'Cargando…',
  notSaved: 'No se guardó',
  clearField: 'Borrar {{label}}',
  needsHttps: {
    title: 'Esta dirección necesita https',
    message:
      'Con http, el navegador no deja que Weekboard inicie sesión ni funcione sin conexión. Pide la dirección https a quien administra el servidor.',
  },
  tabs: {
    Board: 'Tablero',
    Commitments: 'Compromisos',
    Insights: 'Análisis',
    Offline: 'Sin conexión',
    Setup: 'Configurar',
  },
  status: { backlog: 'Por planificar', committed: 'Comprometida', complete: 'Completada', incomplete: 'No completada' },
  role: { planner: 'Planificador', lastPlanner: 'Último planificador', viewer: 'Observador' },
  reason: {
    prerequisiteWork: 'Trabajo previo',
    materials: 'Materiales',
    equipment: 'Equipos',
    labour: 'Mano de obra',
    informationDesign: 'Información o diseño',
    weather: 'Clima',
    inspection: 'Inspección',
    other: 'Otro',
  },
} satisfies typeof en;
