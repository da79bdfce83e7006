import type { Day } from '@/models/types';

import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  value: Day | null;
  onChange: (day: Day | null) => void;
  disabled?: boolean;
}
