import type { CSSProperties } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { unstable_createElement } from 'react-native-web';

export type Style = StyleProp<TextStyle>;

interface Look {
  className: string;
  style?: CSSProperties;
}

/** A tree of the lists of styles seen so far, with a branch for each style's text. */
interface Known {
  look?: Look;
  next?: Map<string, Known>;
}

const MOST_KNOWN = 5_000;
let known: Known = {};
let knownCount = 0;
const texts = new WeakMap<object, string>();

function branch(from: Known, text: string): Known {
  let next = from.next?.get(text);
  if (!next) (from.next ??= new Map()).set(text, (next = {}));
  return next;
}

function follow(from: Known, style: unknown): Known {
  if (!style) return from;
  if (Array.isArray(style)) return style.reduce(follow, from);
  let text = texts.get(style);
  if (!text) texts.set(style, (text = JSON.stringify(style)));
  return branch(from, text);
}

function knownLook(kind: string, style: Style): Look {
  if (knownCount > MOST_KNOWN) [known, knownCount] = [{}, 0];
  const entry = follow(branch(known, kind), style);
  if (!entry.look) {
    // This turns styles into classes and inline rules, and remembers nothing.
    const { className = '', style: inline } = unstable_createElement('div', { style }).props;
    entry.look = { className: `${kind} ${className}`, style: inline };
    knownCount += 1;
  }
  return entry.look;
}

const BOX_KEYS = new Set(['left', 'top', 'width', 'height']);

function isBox(style: unknown): style is CSSProperties {
  if (!style || typeof style !== 'object') return false;
  for (const key in style) if (!BOX_KEYS.has(key)) return false;
  return true;
}

/** An element's class and inline rules. A box at the end of the list is seldom seen twice, and is CSS as it stands. */
export function lookOf(kind: string, style: Style): Look {
  const last: unknown = Array.isArray(style) && style[style.length - 1];
  if (!isBox(last)) return knownLook(kind, style);
  const look = knownLook(kind, (style as Style[]).slice(0, -1) as Style);
  return { className: look.className, style: { ...look.style, ...last } };
}
