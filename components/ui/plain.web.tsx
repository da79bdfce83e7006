// react-native-web's own parts run a dozen hooks and check a hundred props each, and the browser gives each a layer.
// These take the same styles, and are one element with no hooks.
import './plain.css';
import './taps/watchPage';
import './watchBack';

import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';

import { lookOf, type Style } from './look.web';

/** The phone's own props are taken out, and the rest go to the element. */
type Props<Tag extends 'div' | 'span' | 'button', Own = unknown> = Omit<ComponentProps<Tag>, 'style' | keyof Own> &
  Own & { testID?: string; style?: Style };

export function View(props: Props<'div', { accessible?: boolean; collapsable?: boolean }>): ReactElement {
  const { testID, style, accessible, collapsable, ...rest } = props;
  return <div data-testid={testID} {...lookOf('view', style)} {...rest} />;
}

/** A browser makes room for the keyboard by itself. */
export const KeyboardAvoidingView = ({ style, children }: Props<'div'>): ReactElement => (
  <div {...lookOf('view', style)}>{children}</div>
);

export const ScrollBody = (props: { contentContainerStyle?: Style; children: ReactNode }): ReactElement => (
  <div className="view scrolling" tabIndex={0}>
    <View style={props.contentContainerStyle}>{props.children}</View>
  </div>
);

interface TextOptions {
  numberOfLines?: number;
  selectable?: boolean;
  maxFontSizeMultiplier?: number;
  allowFontScaling?: boolean;
}

export function Text(props: Props<'span', TextOptions>): ReactElement {
  const { testID, style, numberOfLines, selectable, maxFontSizeMultiplier, allowFontScaling, ...rest } = props;
  const kind = numberOfLines === 1 ? 'text one-line' : numberOfLines ? 'text clamped' : 'text';
  const clamp = numberOfLines && numberOfLines > 1 ? ({ WebkitLineClamp: numberOfLines } as Style) : null;
  const selection = selectable === undefined ? null : selectable ? SELECTABLE : NOT_SELECTABLE;
  return (
    <span
      data-testid={testID}
      dir="auto"
      aria-level={rest.role === 'heading' ? 1 : undefined}
      {...lookOf(kind, clamp || selection ? [clamp, selection, style] : style)}
      {...rest}
    />
  );
}

const SELECTABLE: Style = { userSelect: 'text' };
const NOT_SELECTABLE: Style = { userSelect: 'none' };

type ButtonProps = Props<'button', { onPress(): void; accessibilityHint?: string }>;

function button(kind: string, { testID, style, onPress, accessibilityHint, ...rest }: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      data-testid={testID}
      // Without it, Safari's Tab key passes buttons by.
      tabIndex={0}
      onClick={() => onPress()}
      {...lookOf(kind, style)}
      {...rest}
    />
  );
}

export const PressTarget = (props: ButtonProps): ReactElement => button('view button dimming', props);

interface Touch {
  pressed: boolean;
  hovered: boolean;
}

interface PressableProps extends Omit<ButtonProps, 'style' | 'children'> {
  style(touch: Touch): Style;
  children: ReactNode | ((touch: Touch) => ReactNode);
}

const UNTOUCHED: Touch = { pressed: false, hovered: false };

export function Pressable({ style, children, ...rest }: PressableProps): ReactElement {
  const [touch, setTouch] = useState(UNTOUCHED);
  return button('view button', {
    ...rest,
    style: style(touch),
    children: typeof children === 'function' ? children(touch) : children,
    onPointerEnter: ({ pointerType }) => setTouch({ pressed: false, hovered: pointerType === 'mouse' }),
    onPointerDown: () => setTouch({ ...touch, pressed: true }),
    onPointerUp: () => setTouch({ ...touch, pressed: false }),
    onPointerLeave: () => setTouch(UNTOUCHED),
  });
}
