/** A word that follows `{{` is a value's name, and stays. */
const BRITISH = /(\{\{\w+)|\b([Ll]ab|[Cc]ol)our|\b([Cc]ancel)led/g;

/** The texts as the United States spells them. */
export const inAmericanSpelling = <Texts>(texts: Texts): Texts =>
  JSON.parse(JSON.stringify(texts), (_, text: unknown) =>
    typeof text === 'string'
      ? text.replace(
          BRITISH,
          (_all, name?: string, our?: string, led?: string) => name ?? (our ? `${our}or` : `${led}ed`),
        )
      : text,
  );
