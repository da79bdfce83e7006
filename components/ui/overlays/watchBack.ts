// Makes the browser's Back close the top sheet and leave the screen behind it, as Android's does.
// A sheet gets no entry in the history, where React Navigation counts every step. Back is taken back instead.
import { onSheetOpened, topSheet } from './openSheets';

const { history } = window;
const [push, replace, go] = [
  history.pushState.bind(history),
  history.replaceState.bind(history),
  history.go.bind(history),
];

/** Entries are numbered, since a browser does not say which way or how far the user went. */
let position: number = history.state?.position ?? 0;
const firstPosition = position;
let movedBy: 'user' | 'app' | 'return' = 'user';

history.pushState = (state, title, url) => push({ ...state, position: ++position }, title, url);
history.replaceState = (state, title, url) => replace({ ...state, position }, title, url);
history.go = (steps) => {
  movedBy = 'app';
  go(steps);
};

// From the first entry Back would leave the page, which cannot be taken back.
onSheetOpened(() => position === firstPosition && topSheet()?.onBack && history.pushState(history.state, ''));

function onMoved(event: PopStateEvent): void {
  const [from, mover] = [position, movedBy];
  position = event.state?.position ?? from + 1;
  movedBy = 'user';
  if (mover === 'return') {
    event.stopImmediatePropagation();
    topSheet()?.onBack?.();
  } else if (mover === 'user' && position < from && topSheet()?.onBack) {
    event.stopImmediatePropagation();
    movedBy = 'return';
    go(from - position);
  }
}

window.addEventListener('popstate', onMoved, true);
