import { describe, expect, it } from 'vitest';
import { cleanText, foldText } from './text';

describe('typed text', () => {
  it.each(['\u200b', ' \u200d\u200c ', '\u3164', '\u2800\u00a0', '\u200e\ufe0f', '\u00ad', '\u0007', '\u{e0020}'])(
    'is empty when nothing of %j can be seen',
    (text) => expect(cleanText(text)).toBe(''),
  );

  it('loses the zero-width characters that pasting brings', () => {
    expect(cleanText('\ufeff Pour\u200b de\u00adck \u2060')).toBe('Pour deck');
    expect(cleanText('Cafe\u200b\u0301')).toBe('Café');
  });

  it.each(['👷\u200d♀\ufe0f', 'می\u200cخواهم', 'one\n\ttwo'])('keeps what %j needs', (text) => {
    expect(cleanText(text)).toBe(text);
  });

  it('is the same name whatever invisible marks it holds', () => {
    expect(foldText('\u200eEléc\u200dtrical\u200b')).toBe('electrical');
  });
});
