/** expo-localization would also load each language's number formats, which holds up the start. */
export const deviceLanguages = (): string[] => navigator.languages.map((tag) => tag.split('-')[0].toLowerCase());

export const deviceRegion = (): string | null =>
  navigator.languages.map((tag) => /-([A-Z]{2})\b/.exec(tag)?.[1]).find(Boolean) ?? null;
