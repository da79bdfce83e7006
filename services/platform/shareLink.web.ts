export const LINK_GOES_TO: 'shareSheet' | 'clipboard' = 'clipboard';

export const shareLink = (url: string, _text: string): Promise<void> => navigator.clipboard.writeText(url);
