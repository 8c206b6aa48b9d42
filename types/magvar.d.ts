declare module 'magvar' {
  /** World Magnetic Model declination in degrees. East is positive. */
  export function magvar(lat: number, lon: number, altitudeKm: number, date: Date): number;
}
