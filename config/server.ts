/** Set when the phone app is built, or by `npm run phone`. Empty when the user has to enter it. */
export const DEFAULT_SERVER: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

export const CAN_CHANGE_SERVER: boolean = true;
