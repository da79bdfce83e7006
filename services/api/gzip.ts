/**
 * The body to send with `Content-Encoding: gzip`. React Native compresses text itself when it sees that header, and on
 * Android it drops the header from any other kind of body.
 */
export const gzipBody = async (text: string): Promise<string | ArrayBuffer> => text;
