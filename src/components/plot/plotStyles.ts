/** `PlotPath` props shared by the plot and its legend. */
export const PATH_STYLES = {
  filledSymbol: { widthPt: 1.2 },
  outlinedSymbol: { widthPt: 1.6 },
  vector: { widthPt: 1.4, dashesPt: [4, 4] },
  headingLine: { widthPt: 1 },
  trialCourse: { color: 'caution', widthPt: 1.6, dashesPt: [6, 5] },
  guardZone: { color: 'caution', widthPt: 1, dashesPt: [2, 5] },
  trail: { widthPt: 2.6, strokeOpacity: 0.5 },
  dangerRing: { widthPt: 1, color: 'alarm', fill: 'alarmTint' },
  dangerSector: { widthPt: 5, color: 'alarm' },
} as const;

/** A 70% opaque background for text on the plot, through which a symbol stays visible. */
export function createTranslucentColor(hexColor: string): string {
  return `${hexColor}b3`;
}
