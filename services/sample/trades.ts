import type { Reason } from '@/models/types';

/** The words of the made-up project, in English and Spanish. */
export type Words = readonly [en: string, es: string];

export interface Trade {
  name: Words;
  colour: string;
  codes: readonly { code: string; title: Words; tasks: readonly Words[] }[];
  /** What tends to hold this trade up. */
  troubles: readonly (Omit<Reason, 'note'> & { note?: Words })[];
}

export const LEVEL: Words = ['Level', 'Planta'];
export const ZONES: readonly Words[] = [
  ['East', 'Este'],
  ['West', 'Oeste'],
  ['Core', 'Núcleo'],
];

export const TRADES: readonly Trade[] = [
  {
    name: ['Concrete', 'Hormigón'],
    colour: '#64748b',
    codes: [
      {
        code: '03-100',
        title: ['Formwork', 'Encofrado'],
        tasks: [
          ['Strip slab forms', 'Desencofrar losa'],
          ['Form stair', 'Encofrar escalera'],
          ['Set edge forms', 'Montar tabicas'],
        ],
      },
      {
        code: '03-200',
        title: ['Reinforcement', 'Armadura'],
        tasks: [
          ['Place deck rebar', 'Armar forjado'],
          ['Tie column cages', 'Atar pilares'],
        ],
      },
      {
        code: '03-300',
        title: ['Cast-in-place concrete', 'Hormigón in situ'],
        tasks: [
          ['Pour deck', 'Hormigonar forjado'],
          ['Patch columns', 'Repasar pilares'],
        ],
      },
    ],
    troubles: [
      { category: 'weather', note: ['Too cold to pour', 'Demasiado frío para hormigonar'] },
      { category: 'equipment', note: ['Pump broke down', 'Avería de la bomba'] },
      { category: 'inspection' },
    ],
  },
  {
    name: ['Electrical', 'Electricidad'],
    colour: '#f59e0b',
    codes: [
      {
        code: '26-050',
        title: ['Rough-in', 'Canalizaciones'],
        tasks: [
          ['Pull feeders', 'Tender acometidas'],
          ['Wall rough-in', 'Entubar paredes'],
          ['Hang cable tray', 'Colgar bandejas'],
        ],
      },
      {
        code: '26-240',
        title: ['Panels', 'Cuadros'],
        tasks: [
          ['Set panels', 'Montar cuadros'],
          ['Terminate circuits', 'Conectar circuitos'],
        ],
      },
      { code: '26-510', title: ['Lighting', 'Iluminación'], tasks: [['Light fixtures', 'Montar luminarias']] },
    ],
    troubles: [
      { category: 'materials', note: ['Not delivered', 'No se entregó'] },
      { category: 'materials' },
      { category: 'prerequisiteWork', note: ['Framing not ready', 'Faltaba la perfilería'] },
    ],
  },
  {
    name: ['Plumbing', 'Fontanería'],
    colour: '#0ea5e9',
    codes: [
      {
        code: '22-110',
        title: ['Water supply', 'Suministro de agua'],
        tasks: [
          ['Run supply lines', 'Tender tuberías'],
          ['Test risers', 'Probar montantes'],
          ['Insulate risers', 'Aislar montantes'],
        ],
      },
      {
        code: '22-130',
        title: ['Drainage', 'Saneamiento'],
        tasks: [
          ['Hang waste lines', 'Colgar desagües'],
          ['Set sleeves', 'Colocar pasatubos'],
        ],
      },
    ],
    troubles: [
      { category: 'inspection', note: ['Inspector did not come', 'No vino el inspector'] },
      { category: 'prerequisiteWork' },
      { category: 'labour' },
    ],
  },
  {
    name: ['Mechanical', 'Climatización'],
    colour: '#10b981',
    codes: [
      {
        code: '23-310',
        title: ['Ductwork', 'Conductos'],
        tasks: [
          ['Hang main duct', 'Colgar conducto principal'],
          ['Branch ducts', 'Montar ramales'],
          ['Leak test ducts', 'Probar estanqueidad'],
        ],
      },
      {
        code: '23-360',
        title: ['Air terminals', 'Unidades terminales'],
        tasks: [
          ['Set VAV boxes', 'Montar cajas VAV'],
          ['Fit diffusers', 'Colocar difusores'],
        ],
      },
    ],
    troubles: [
      {
        category: 'informationDesign',
        note: ['Clash with a beam; question is open', 'Choca con una viga; consulta abierta'],
      },
      { category: 'prerequisiteWork' },
      { category: 'materials' },
    ],
  },
  {
    name: ['Drywall', 'Tabiquería'],
    colour: '#8b5cf6',
    codes: [
      {
        code: '09-220',
        title: ['Framing', 'Perfilería'],
        tasks: [
          ['Frame corridor walls', 'Montar perfiles del pasillo'],
          ['Frame soffits', 'Montar falsos techos'],
          ['Set door frames', 'Colocar marcos'],
        ],
      },
      {
        code: '09-290',
        title: ['Board', 'Placas'],
        tasks: [
          ['Hang board, one side', 'Emplacar una cara'],
          ['Tape and finish', 'Encintar juntas'],
        ],
      },
    ],
    troubles: [
      { category: 'prerequisiteWork', note: ['Rough-in not signed off', 'Instalaciones sin aprobar'] },
      { category: 'prerequisiteWork' },
      { category: 'labour', note: ['Two of the crew off sick', 'Dos operarios de baja'] },
    ],
  },
  {
    name: ['Painting', 'Pintura'],
    colour: '#ec4899',
    codes: [
      {
        code: '09-910',
        title: ['Painting', 'Pintura'],
        tasks: [
          ['Prime walls', 'Imprimar paredes'],
          ['First coat', 'Primera mano'],
          ['Paint door frames', 'Pintar marcos'],
          ['Final coat', 'Última mano'],
        ],
      },
    ],
    troubles: [
      { category: 'prerequisiteWork', note: ['Joints still wet', 'Juntas aún húmedas'] },
      { category: 'labour' },
      { category: 'other' },
    ],
  },
];
