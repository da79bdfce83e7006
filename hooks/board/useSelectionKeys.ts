export interface SelectionKeys {
  /** Whether Shift was down for the click that is being handled. */
  isShiftClick(): boolean;
}

const NO_KEYS: SelectionKeys = { isShiftClick: () => false };

/** A phone has neither Shift nor Escape. */
export const useSelectionKeys: (onEscape: () => void) => SelectionKeys = () => NO_KEYS;
