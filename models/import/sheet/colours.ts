import { COMPANY_COLOURS, nextCompanyColour } from '../../plan/setupLists';
import type { Company, Setup } from '../../types';

/** The colours that new companies would get one after another. After a full round they repeat. */
export function comingColours(setup: Setup): (place: number) => string {
  const companies = [...setup.companies];
  const round = Object.keys(COMPANY_COLOURS).map(() => {
    const colour = nextCompanyColour({ ...setup, companies });
    companies.push({ colour, deleted: false } as Company);
    return colour;
  });
  return (place) => round[place % round.length];
}
