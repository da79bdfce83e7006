// The web's guard against second taps. It watches the page, so it also covers fields, menus and a sheet's backdrop.
import { isSecondTap, SECOND_TAP_MS, SECOND_TAP_PX, type Tap } from './secondTap';

const CONTROLS = 'button, a, input, select, textarea';
/** Closer together than the smallest control is wide. */
const PROBES = [-1, -1 / 3, 1 / 3, 1].map((share) => share * SECOND_TAP_PX);
const SAME_PLACE_PX = 8;

type Target = HTMLElement | SVGElement;

interface Look {
  words: string | null;
  left: number;
  right: number;
  top: number;
}

const tapOf = ({ clientX, clientY, timeStamp }: MouseEvent): Tap => ({ x: clientX, y: clientY, at: timeStamp });
const targetOf = (element: Element): Target => element.closest<Target>(CONTROLS) ?? (element as Target);

function lookOf(target: Target): Look {
  const { left, right, top } = target.getBoundingClientRect();
  return { words: target.ariaLabel ?? (target.matches(CONTROLS) ? target.textContent : null), left, right, top };
}

const targetsNear = ({ x, y }: Tap): Set<Target> =>
  new Set(
    PROBES.flatMap((right) => PROBES.flatMap((down) => document.elementFromPoint(x + right, y + down) ?? [])).map(
      targetOf,
    ),
  );

/** Follows what one tap puts under the finger. */
class TapWatch {
  private readonly before: Map<Target, Look>;
  private readonly arrivals = new Set<Target>();
  private readonly changes = new MutationObserver(() => this.lookBeforePainting());
  private frame = 0;
  private isStale = false;
  private isOver = false;
  private tap: Tap | undefined;

  constructor(
    touch: Tap,
    private readonly tapped: Target,
  ) {
    this.before = new Map([tapped, ...targetsNear(touch)].map((target) => [target, lookOf(target)]));
  }

  start(tap: Tap): void {
    this.tap = tap;
    this.changes.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
    setTimeout(() => this.end(), SECOND_TAP_MS);
  }

  /** Still true after `end` for a tap that came in time and waited for a busy page. */
  refuses(next: Tap, target: Target): boolean {
    if (!this.tap || !isSecondTap(this.tap, next)) return false;
    return this.arrivals.has(target) || (this.isStale && this.hasArrived(target));
  }

  end(): void {
    if (this.isOver) return;
    this.isOver = this.isStale = true;
    this.changes.disconnect();
    cancelAnimationFrame(this.frame);
    for (const target of this.arrivals) if (target.matches(CONTROLS)) target.style.removeProperty('pointer-events');
  }

  private hasArrived(target: Target): boolean {
    const was = this.before.get(target);
    const now = lookOf(target);
    if (was?.words !== now.words) return true;
    // A neighbour may also have grown into the room that the tapped control has left.
    const sideways = Math.max(Math.abs(now.left - was.left), Math.abs(now.right - was.right));
    return target !== this.tapped && Math.hypot(sideways, now.top - was.top) > SAME_PLACE_PX;
  }

  private lookBeforePainting(): void {
    if (this.isStale) return;
    this.isStale = true;
    this.frame = requestAnimationFrame(() => {
      this.isStale = false;
      for (const target of targetsNear(this.tap as Tap)) {
        if (this.arrivals.has(target) || !this.hasArrived(target)) continue;
        this.arrivals.add(target);
        // It neither looks pressed nor opens a menu, a swipe over it still scrolls, and a test driver waits for it.
        if (target.matches(CONTROLS)) target.style.pointerEvents = 'none';
      }
    });
  }
}

let last: TapWatch | undefined;
/** The finger that is down. */
let touch: { tap: Tap; watch: TapWatch; isRefused: boolean } | undefined;

function forget(): void {
  last?.end();
  last = touch = undefined;
}

function onTouch(event: PointerEvent): void {
  const [tap, target] = [tapOf(event), targetOf(event.target as Element)];
  touch = { tap, watch: new TapWatch(tap, target), isRefused: last?.refuses(tap, target) ?? false };
}

/** Asks again, since the first tap's effect may arrive while the second finger is down. */
function swallowIfRefused(event: Event): void {
  if (!touch) return;
  touch.isRefused ||= last?.refuses(touch.tap, targetOf(event.target as Element)) ?? false;
  if (!touch.isRefused) return;
  event.preventDefault();
  event.stopPropagation();
}

function onClick(event: MouseEvent): void {
  // A keyboard or a screen reader clicks with no finger.
  if (event.detail === 0) return;
  swallowIfRefused(event);
  if (touch && !touch.isRefused) {
    last?.end();
    last = touch.watch;
    last.start(tapOf(event));
  }
  touch = undefined;
}

window.addEventListener('pointerdown', onTouch, true);
window.addEventListener('mousedown', swallowIfRefused, true);
window.addEventListener('click', onClick, true);
window.addEventListener('keydown', forget, true);
