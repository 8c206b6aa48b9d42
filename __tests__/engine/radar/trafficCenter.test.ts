import { findTrafficView } from '@/engine/radar/trafficCenter';

const createTargets = (...positions) => positions.map(([lat, lon]) => ({ position: { lat, lon } }));

it('frames the busiest area of a feed that spans an ocean', () => {
  const view = findTrafficView(
    createTargets([-33.8, 151.2], [60.1, 5.5], [60.2, 5.5], [60.25, 5.5]),
  );

  expect(view).toEqual({ center: { lat: expect.closeTo(60.183), lon: 5.5 }, rangeNm: 6 });
});

it('has no view without targets', () => {
  expect(findTrafficView([])).toBeNull();
});
