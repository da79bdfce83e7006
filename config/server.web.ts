/** The web app and its API share one origin. */
export const DEFAULT_SERVER: string = window.location.origin;

export const CAN_CHANGE_SERVER: boolean = false;
