import { searchTargets } from '@/engine/traffic/targetSearch';

import { createStationLines, VESSEL_MMSI } from '../../../testSupport/lines';
import { createSnapshot, listMmsis } from '../../../testSupport/traffic';

it.each([' etoile ', 'l’Étoile', 'nord  etoile', '244 000', '0001'])(
  'finds a target by the query %j',
  (query) => {
    const { targets } = createSnapshot([
      createStationLines({ type: 19, name: "L'ETOILE DU NORD" }),
      createStationLines({ mmsi: 211999999 }),
    ]);

    expect(listMmsis(searchTargets(targets, query))).toEqual([VESSEL_MMSI]);
  },
);
