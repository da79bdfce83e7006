import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Has the browser ask before its tab closes or reloads over unsaved text. */
export function useUnloadGuard(unsaved: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);
}
