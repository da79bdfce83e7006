/** expo-localization would also load each language's number formats, which holds up the start. */
export const deviceLanguages = (): string[] => navigator.languages.map((tag) => tag.split('-')[0].toLowerCase());
