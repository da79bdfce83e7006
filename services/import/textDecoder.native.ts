import { decode } from 'iconv-lite';

/** Those that jschardet asks for, besides UTF-8, which is all that Expo's `TextDecoder` knows. */
const MISSING = ['latin1', 'utf-16le', 'utf-16be'];

globalThis.TextDecoder = new Proxy(TextDecoder, {
  construct: (Utf8Decoder, [label, options]) =>
    MISSING.includes(label)
      ? { decode: (bytes = new Uint8Array()) => decode(bytes, label) }
      : new Utf8Decoder(label, options),
});
