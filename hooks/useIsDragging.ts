import { create } from 'zustand';

/** True while a card is in the user's hand, when nothing may shift the board under it. */
export const useIsDragging = create<boolean>(() => false);
