import { useDeferredValue, useEffect, useState } from 'react';

import { useLatestCallback } from '../useLatestCallback';

type Param = string | undefined;

/** A change of address redraws every navigator, so the board changes its week first and the address follows. */
export function useWeekParam(inAddress: Param, setAddress: (week: Param) => void): [Param, (week: Param) => void] {
  const [choice, setChoice] = useState({ week: inAddress, inAddress });
  if (choice.inAddress !== inAddress) setChoice({ week: inAddress, inAddress });
  const drawn = useDeferredValue(choice);
  const follow = useLatestCallback(setAddress);
  useEffect(() => {
    if (drawn === choice && choice.week !== choice.inAddress) follow(choice.week);
  }, [drawn, choice, follow]);
  return [choice.week, (week) => setChoice({ week, inAddress })];
}
