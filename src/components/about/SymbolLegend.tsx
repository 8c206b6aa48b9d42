import type { ReactNode } from 'react';

import { DANGER_RING_RADIUS_PT } from '@/engine/radar/dangerMarks';
import { formatCircle, formatLine } from '@/engine/radar/pathData';
import { formatSectorArcs } from '@/engine/radar/ringPaths';
import { CENTER_POINT } from '@/engine/radar/viewport';
import { strings } from '@/i18n/strings';

import { Section } from '../controls/Card';
import { Row } from '../controls/Row';
import { Tile } from '../controls/Tile';
import { EncounterMarks } from '../plot/EncounterMarks';
import { PlotCanvas, PlotPath } from '../plot/PlotCanvas';
import { PATH_STYLES } from '../plot/plotStyles';
import { SymbolPath } from '../plot/SymbolPath';

const text = strings.legend;

const LOWER_LEFT = { x: -8, y: 8 };
const UPPER_RIGHT = { x: 8, y: -8 };
const DIAGONAL = formatLine(LOWER_LEFT, UPPER_RIGHT);
const ENCOUNTER = {
  track: '',
  separation: DIAGONAL,
  markers: formatCircle(LOWER_LEFT, 3) + formatCircle(UPPER_RIGHT, 3),
};

export function SymbolLegend() {
  return (
    <>
      <Section title={text.symbolsTitle}>
        <LegendRow name="ownShip">
          <SymbolPath name="ownShip" color="primaryText" />
        </LegendRow>
        {(['classA', 'classB'] as const).map((name) => (
          <LegendRow key={name} name={name}>
            <SymbolPath name={name} color="vesselSymbol" />
          </LegendRow>
        ))}
        {(['sar', 'aton', 'virtualAton', 'base'] as const).map((name) => (
          <LegendRow key={name} name={name}>
            <SymbolPath name={name} color="atonSymbol" />
          </LegendRow>
        ))}
        <LegendRow name="dangerous">
          <PlotPath
            data={formatCircle(CENTER_POINT, DANGER_RING_RADIUS_PT)}
            {...PATH_STYLES.dangerRing}
          />
          <SymbolPath name="classA" color="alarm" />
        </LegendRow>
        <LegendRow name="stale">
          <SymbolPath name="staleClassA" color="staleSymbol" />
        </LegendRow>
        <LegendRow name="distressBeacon">
          <SymbolPath name="distressBeacon" color="alarm" />
        </LegendRow>
      </Section>
      <Section title={text.marksTitle}>
        <LegendRow name="dangerSector">
          <PlotPath data={formatCircle(CENTER_POINT, 11)} color="rangeRing" widthPt={1.5} />
          <PlotPath
            data={formatSectorArcs([{ startDeg: 340, endDeg: 90 }], 11)}
            {...PATH_STYLES.dangerSector}
            widthPt={3.5}
          />
        </LegendRow>
        <LegendRow name="pointer">
          <SymbolPath name="pointer" color="alarm" />
        </LegendRow>
        <LegendRow name="vector">
          <PlotPath data={DIAGONAL} color="vesselSymbol" {...PATH_STYLES.vector} />
        </LegendRow>
        <LegendRow name="headingLine">
          <PlotPath data={DIAGONAL} color="vesselSymbol" {...PATH_STYLES.headingLine} />
        </LegendRow>
        <LegendRow name="closestApproach">
          <EncounterMarks paths={ENCOUNTER} color="alarm" />
        </LegendRow>
        <LegendRow name="trail">
          <PlotPath
            data={DIAGONAL}
            color="vesselSymbol"
            dashesPt={[0.1, 7]}
            {...PATH_STYLES.trail}
          />
        </LegendRow>
        <LegendRow name="trialCourse">
          <PlotPath data={DIAGONAL} {...PATH_STYLES.trialCourse} />
        </LegendRow>
        <LegendRow name="guardZone">
          <PlotPath data={formatCircle(CENTER_POINT, 11)} {...PATH_STYLES.guardZone} />
        </LegendRow>
      </Section>
    </>
  );
}

function LegendRow({ name, children }: { name: keyof typeof text.entries; children: ReactNode }) {
  const tile = (
    <Tile background="radarBackground">
      <PlotCanvas sizePt={36}>{children}</PlotCanvas>
    </Tile>
  );
  return <Row tile={tile} title={text.entries[name].name} hint={text.entries[name].hint} />;
}
