import { getVesselKey } from '../../../src/lib/seaService/voyageKeys';

it.each(['M/V Nordic Aurora', 'M.T. NORDIC AURORA', 'nordic  aurora'])(
  'identifies %s as Nordic Aurora',
  (vesselName) => {
    expect(getVesselKey(vesselName)).toBe(getVesselKey('Nordic Aurora'));
  },
);
