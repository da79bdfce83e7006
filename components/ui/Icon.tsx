import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { colors } from '@/constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: string;
  /** Only for an icon that says something which no text beside it says. */
  label?: string;
}

export function Icon({ name, size = 20, color = colors.primary, label }: Props): ReactElement {
  const access = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return <Ionicons name={name} size={size} color={color} {...access} />;
}
