// What follows the device's region, whichever language is chosen.
import type { Paper } from '@/models/print/printout';

import { deviceRegion } from './deviceLocale';

const region = deviceRegion() ?? '';

/** `Jan 11` and `2:05 PM`, in English. */
export const WRITES_MONTH_FIRST = ['US', 'PR', 'CA', 'PH'].includes(region);

export const SPELLS_AMERICAN = ['US', 'PR', 'PH'].includes(region);

const USES_LETTER = ['US', 'PR', 'CA', 'PH', 'MX', 'BZ', 'CL', 'CO', 'CR', 'GT', 'NI', 'PA', 'SV', 'VE'];
export const USUAL_PAPER: Paper = USES_LETTER.includes(region) ? 'letter' : 'a4';
