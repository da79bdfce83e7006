const UNITS = /\[[^\]]*\]/g;
const SHARE = /\[ ?[\d.,]+ ?%? ?\]/g;
const LISTS_RESOURCES = /resource|recurso/i;
/** The comma in `Smith, Inc.` is part of the name. */
const SEPARATOR = /;|,(?! ?(?:inc|llc|llp|ltda?|limited|co|corp|s\.? ?[alr]\b)\b)/i;

/** The first of MS Project's resources: `Apex` in `Concrete[30 m3],Apex[200%],Pump Co`. Other names stay whole. */
export function companyIn(text: string, heading: string): string {
  if (!LISTS_RESOURCES.test(heading) && !/\[[\d., ]+%\]/.test(text)) return text;
  // What is left in brackets is a material's amount, or a cost.
  const resources = text.replace(SHARE, '').replace(UNITS, '[]').split(SEPARATOR);
  return resources.find((name) => name.trim() !== '' && !name.includes('[]'))?.trim() ?? '';
}
