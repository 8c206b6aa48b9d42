import { advancePosition, projectPosition } from '@/engine/geo/projection';

it('takes one degree of latitude as 60 nm', () => {
  expect(projectPosition({ lat: 51, lon: 4 }, { lat: 50, lon: 4 })).toEqual({ east: 0, north: 60 });
});

it('shortens a degree of longitude with the cosine of the latitude', () => {
  expect(projectPosition({ lat: 60, lon: 6 }, { lat: 60, lon: 5 }).east).toBeCloseTo(30);
});

it('takes the short way across 180°', () => {
  expect(projectPosition({ lat: 0, lon: -179.95 }, { lat: 0, lon: 179.95 }).east).toBeCloseTo(6);
});

it('wraps a position that is advanced across 180°', () => {
  expect(
    advancePosition({ lat: 0, lon: 179.95 }, { east: 6, north: 0 }, 3_600_000).lon,
  ).toBeCloseTo(-179.95);
});
