// The real server on an in-memory database, with a switch for faults. For development only.
import { FAULTS, startStandIn } from '../server/testing/stand-in';

startStandIn(Number(process.env.PORT ?? 3000)).then(({ origin }) => {
  console.log(`The stand-in is running at ${origin}. It forgets everything when it stops.`);
  console.log(`Switch faults with: curl -X POST ${origin}/stand-in/<${FAULTS.join('|')}>`);
});
