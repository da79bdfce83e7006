// react-native-web ships no types. Only what is imported from it by name is declared here.
declare module 'react-native-web' {
  import type { CSSProperties, ReactElement } from 'react';
  import type { StyleProp, TextStyle } from 'react-native';

  export function unstable_createElement(
    tag: string,
    props: { style: StyleProp<TextStyle> },
  ): ReactElement<{ className?: string; style?: CSSProperties }>;
}
