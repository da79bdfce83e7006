import type { Day } from '@/models/types';

import type { FieldProps, FocusRef } from './Field';

/** The value while the field holds something that is no date. Only a browser lets one be typed. */
export const UNREADABLE_DATE = 'unreadable';

export interface DateFieldProps extends FieldProps {
  value: Day | null;
  onChange: (day: Day | null) => void;
  disabled?: boolean;
  ref?: FocusRef;
}
