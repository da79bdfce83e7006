/** As long as a toast offers Undo. */
const PAUSE_AFTER_TOUCH_MS = 10_000;
/** Time for a start to finish signing in. */
const PAUSE_AFTER_START_MS = 2_000;

const TEXT_FIELDS = 'textarea, input:not([type=checkbox], [type=radio], [type=file], [inputmode=search])';

/** Tells whether reloading the page would take something from its user: typed text, an open sheet, or an Undo. */
export function watchUser(): { isAtWork(): boolean } {
  let busyUntil = performance.now() + PAUSE_AFTER_START_MS;
  const typedInto = new WeakSet<EventTarget>();

  for (const type of ['pointerdown', 'pointerup', 'keydown', 'input', 'wheel']) {
    const notice = ({ target }: Event): void => {
      busyUntil = performance.now() + PAUSE_AFTER_TOUCH_MS;
      if (type === 'input' && target) typedInto.add(target);
    };
    document.addEventListener(type, notice, { capture: true, passive: true });
  }

  return {
    isAtWork: () =>
      performance.now() < busyUntil ||
      document.querySelector('[aria-modal=true]') !== null ||
      [...document.querySelectorAll<HTMLInputElement>(TEXT_FIELDS)].some(
        (field) => typedInto.has(field) && field.value !== '',
      ),
  };
}
