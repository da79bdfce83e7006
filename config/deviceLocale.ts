// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';

/** As codes such as `es`, the favourite first. */
export const deviceLanguages = (): (string | null)[] => getLocales().map((locale) => locale.languageCode);

/** A country's code, such as `US`. */
export const deviceRegion = (): string | null => getLocales()[0].regionCode;
