import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Startup } from '@/components/Startup';
import { DialogHost, ToastHost } from '@/components/ui';
import { View } from 'react-native';

/** Draws a component as the phone would, with texts, icons, dialogs and toasts. */
export async function renderOnPhone(element: ReactElement) {
  render(
    <Startup>
      <View testID="started">{element}</View>
      <DialogHost />
      <ToastHost />
    </Startup>,
  );
  await screen.findByTestId('started', { includeHiddenElements: true });
}
