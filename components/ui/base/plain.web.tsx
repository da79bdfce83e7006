// react-native-web's own parts run a dozen hooks and check a hundred props each, and the browser gives each a layer.
// These take the same styles, and are one element with no hooks.
import './plain.css';
import '../taps/watchPage';
import '../overlays/watchBack';

import { createElement, type PointerEvent, type ReactElement, useState } from 'react';

import { lookOf, type Style } from './look.web';
import type { PressableProps, PressTargetProps, ScrollBodyProps, TextProps, Touch, ViewProps } from './plain';

// Each takes the phone's own props out, and gives the rest to its element.

export function View({ testID, style, accessible, collapsable, ...rest }: ViewProps): ReactElement {
  return createElement('div', { 'data-testid': testID, ...lookOf('view', style), ...rest });
}

/** The browser makes room for its keyboard itself. */
export const KeyboardAvoidingView = ({ style, children }: ViewProps): ReactElement => View({ style, children });

export const ScrollBody = ({ contentContainerStyle: style, children }: ScrollBodyProps): ReactElement => (
  <div className="view scrolling" tabIndex={0}>
    {View({ style, children })}
  </div>
);

export function Text(props: TextProps): ReactElement {
  const { testID, style, numberOfLines, selectable, maxFontSizeMultiplier, allowFontScaling, ...rest } = props;
  const kind = numberOfLines === 1 ? 'text one-line' : numberOfLines ? 'text clamped' : 'text';
  const clamp = numberOfLines && numberOfLines > 1 ? ({ WebkitLineClamp: numberOfLines } as Style) : null;
  const selection = selectable === undefined ? null : selectable ? SELECTABLE : NOT_SELECTABLE;
  return createElement('span', {
    'data-testid': testID,
    dir: 'auto',
    'aria-level': rest.role === 'heading' ? 1 : undefined,
    ...lookOf(kind, clamp || selection ? [clamp, selection, style] : style),
    ...rest,
  });
}

const SELECTABLE: Style = { userSelect: 'text' };
const NOT_SELECTABLE: Style = { userSelect: 'none' };

function button(kind: string, props: PressTargetProps, handlers?: object): ReactElement {
  const { testID, style, onPress, accessibilityHint, ...rest } = props;
  return createElement('button', {
    type: 'button',
    'data-testid': testID,
    // Without it, Safari's Tab key passes buttons by.
    tabIndex: 0,
    onClick: () => onPress(),
    ...lookOf(kind, style),
    ...rest,
    ...handlers,
  });
}

export const PressTarget = (props: PressTargetProps): ReactElement => button('view button dimming', props);

const UNTOUCHED: Touch = { pressed: false, hovered: false };

export function Pressable({ style, children, ...rest }: PressableProps): ReactElement {
  const [touch, setTouch] = useState(UNTOUCHED);
  return button(
    'view button',
    { ...rest, style: style(touch), children: typeof children === 'function' ? children(touch) : children },
    {
      onPointerEnter: ({ pointerType }: PointerEvent) => setTouch({ pressed: false, hovered: pointerType === 'mouse' }),
      onPointerDown: () => setTouch({ ...touch, pressed: true }),
      onPointerUp: () => setTouch({ ...touch, pressed: false }),
      onPointerLeave: () => setTouch(UNTOUCHED),
    },
  );
}
