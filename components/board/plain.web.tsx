// react-native-web's own parts run a dozen hooks and check a hundred props each, which was half the time of drawing a
// week. These take the same styles, and only the props that the board uses.
import { type ComponentProps, type CSSProperties, type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { SYSTEM_FONT } from './measureText.web';

type Style = StyleProp<TextStyle>;

/** On the web, StyleSheet is also the function that turns styles into classes and inline rules. */
const resolve = StyleSheet as unknown as (styles: Style[]) => [string, CSSProperties | undefined];

function look(...styles: Style[]): { className: string; style?: CSSProperties } {
  const [className, style] = resolve(styles);
  return { className, style };
}

interface Props extends Pick<ComponentProps<'div'>, 'role' | 'aria-label' | 'aria-hidden' | 'tabIndex'> {
  testID?: string;
  style?: Style;
  children?: ReactNode;
}

export const View = ({ testID, style, ...rest }: Props): ReactElement => (
  <div data-testid={testID} {...look(styles.view, style)} {...rest} />
);

export function Text({ testID, style, numberOfLines, ...rest }: Props & { numberOfLines?: number }): ReactElement {
  const lines = numberOfLines === 1 ? styles.oneLine : numberOfLines ? styles.clamped : null;
  const clamp = lines === styles.clamped ? ({ WebkitLineClamp: numberOfLines } as TextStyle) : null;
  return <span data-testid={testID} {...look(styles.text, lines, clamp, style)} {...rest} />;
}

interface Touch {
  pressed: boolean;
  hovered: boolean;
}

interface PressableProps extends Omit<Props, 'style' | 'children'> {
  onPress(): void;
  style(touch: Touch): Style;
  children: ReactNode | ((touch: Touch) => ReactNode);
}

const UNTOUCHED: Touch = { pressed: false, hovered: false };

export function Pressable({ testID, style, children, onPress, ...rest }: PressableProps): ReactElement {
  const [touch, setTouch] = useState(UNTOUCHED);
  return (
    <button
      type="button"
      data-testid={testID}
      {...look(styles.view, styles.button, style(touch))}
      {...rest}
      onClick={onPress}
      onPointerEnter={({ pointerType }) => setTouch({ pressed: false, hovered: pointerType === 'mouse' })}
      onPointerDown={() => setTouch({ ...touch, pressed: true })}
      onPointerUp={() => setTouch({ ...touch, pressed: false })}
      onPointerLeave={() => setTouch(UNTOUCHED)}
    >
      {typeof children === 'function' ? children(touch) : children}
    </button>
  );
}

const styles = StyleSheet.create({
  view: {
    display: 'flex',
    flexDirection: 'column',
    position: 'relative',
    boxSizing: 'border-box',
    minWidth: 0,
    minHeight: 0,
    flexShrink: 0,
    borderStyle: 'solid',
    borderWidth: 0,
  },
  button: { alignItems: 'stretch', padding: 0, textAlign: 'left', backgroundColor: 'transparent', cursor: 'pointer' },
  text: { fontFamily: SYSTEM_FONT, boxSizing: 'border-box', whiteSpace: 'pre-wrap', overflowWrap: 'break-word' },
  oneLine: { overflow: 'hidden', whiteSpace: 'pre', textOverflow: 'ellipsis' },
  clamped: { overflow: 'hidden', display: '-webkit-box', WebkitBoxOrient: 'vertical' },
} as unknown as Record<string, TextStyle>);
