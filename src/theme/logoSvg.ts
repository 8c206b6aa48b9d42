interface LogoColors {
  ring: string;
  ownShip: string;
  dangerSector: string;
}

/** Searoom's mark: own ship in its range rings, with a danger sector. `scale` 1 fills the image. */
export function createLogoSvg({ ring, ownShip, dangerSector }: LogoColors, scale: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
    <g transform="scale(${scale})" fill="none" stroke-linecap="round">
      <path d="M35.2 29.6A46 46 0 1 1 35.2 -29.6" stroke="${ring}" stroke-width="5"/>
      <circle r="26" stroke="${ring}" stroke-width="2.5" stroke-opacity="0.5"/>
      <path d="M40.6 -21.6A46 46 0 0 1 40.6 21.6" stroke="${dangerSector}" stroke-width="8"/>
      <path d="M0 -17C8 -8 8 3 7.2 13H-7.2C-8 3 -8 -8 0 -17Z" fill="${ownShip}"/>
    </g>
  </svg>`;
}
