import type { Position } from '../geo/projection';
import { findTarget } from '../traffic/trafficSnapshot';
import { formatDangerRings, formatGuardZone, formatPointers } from './dangerMarks';
import { createEncounterPaths, type EncounterPaths } from './encounterPaths';
import { layOutLabels, listLabelledRingRatios, type TargetLabel } from './labelLayout';
import { getUpDirectionDeg } from './orientation';
import { createOwnShipPaths, type OwnShipPaths } from './ownShipPaths';
import { formatMove } from './pathData';
import { plotTargets } from './plotTargets';
import { listProminentTargets } from './prominence';
import { getSymbolPath } from './symbolPaths';
import { createTrafficBatches, type TrafficBatch } from './trafficBatches';
import type { PlottedTarget, RadarInput } from './types';
import { createVectorFrame } from './vectorFrame';
import { createViewport, type Viewport } from './viewport';

/** Everything that moves on the plot, as a fixed number of paths and a capped number of labels. */
export interface RadarScene {
  viewport: Viewport;
  /** Null while the plot has neither an own position nor a fallback centre. */
  center: Position | null;
  plottedTargets: PlottedTarget[];
  hiddenCount: number;
  dimmedBatches: TrafficBatch[];
  prominentBatches: TrafficBatch[];
  dangerRings: string;
  pointers: string;
  selection: string;
  guardZone: string;
  /** The closest approach of the selected target. */
  encounter: EncounterPaths | null;
  ownShip: OwnShipPaths | null;
  labels: TargetLabel[];
  labelledRingRatios: number[];
}

export function createRadarScene(input: RadarInput): RadarScene {
  const { snapshot, settings, selectedMmsi } = input;
  const { ownShip } = snapshot;
  const upDirectionDeg = getUpDirectionDeg(settings.orientation, ownShip) ?? 0;
  const viewport = createViewport(input.radiusPt, settings.rangeNm, upDirectionDeg);
  const frame = createVectorFrame(viewport, settings.vectorMode, ownShip.velocityKn);
  const center = ownShip.position ?? input.fallbackCenter;

  const { plottedTargets, hiddenCount } = center
    ? plotTargets(input, center, viewport)
    : { plottedTargets: [], hiddenCount: 0 };
  const prominentTargets = listProminentTargets(plottedTargets, input);
  const dimmedTargets = plottedTargets.filter((target) => !prominentTargets.includes(target));
  const selectedPoint = prominentTargets.find(({ target }) => target.mmsi === selectedMmsi);
  const selectedTarget = findTarget(snapshot, selectedMmsi);
  const context = center && { input, center, frame };
  const labels = layOutLabels(prominentTargets, input);

  return {
    viewport,
    center,
    plottedTargets,
    hiddenCount,
    dimmedBatches: context ? createTrafficBatches(dimmedTargets, true, context) : [],
    prominentBatches: context ? createTrafficBatches(prominentTargets, false, context) : [],
    dangerRings: input.isConnectionDown ? '' : formatDangerRings(prominentTargets),
    pointers: formatPointers(snapshot.urgentTargets, viewport),
    selection: selectedPoint
      ? formatMove(selectedPoint) + getSymbolPath('selection', 0, 'regular')
      : '',
    guardZone: formatGuardZone(input, viewport),
    encounter:
      selectedTarget &&
      createEncounterPaths(selectedTarget, ownShip.velocityKn, settings.vectorMode, viewport),
    ownShip: createOwnShipPaths(ownShip, settings.vectorMin, frame),
    labels,
    labelledRingRatios: listLabelledRingRatios(prominentTargets, labels, input.radiusPt),
  };
}
