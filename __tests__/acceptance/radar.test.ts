import { act, screen } from '@testing-library/react-native';

import { createFixLine, createStationLines } from '../../testSupport/lines';
import { doubleTapPlot, listDrawnPoints, pinchPlot, tapPlot } from '../../testSupport/plot';
import { openTab, pressControl, renderApp } from '../../testSupport/renderApp';

const TWO_NM_NORTH = { x: 0, y: -60 };

describe('6: a target 2 nm north, heading 180° at 10 kn', () => {
  async function renderWithFrozenClock() {
    const { device, runtime } = await renderApp({ settings: { theme: 'dark' } });
    await act(async () => {
      device.emitLines([
        createFixLine(),
        ...createStationLines({ distanceNm: 2, cog: 180, sog: 10 }),
      ]);
      runtime.traffic.refreshTraffic();
    });
  }

  it('reads CPA 0.00 nm and TCPA 12.0 min', async () => {
    await renderWithFrozenClock();

    await tapPlot(TWO_NM_NORTH);

    expect(screen.getByTestId('target-strip')).toHaveAccessibleName(/CPA 0.00 nm, TCPA 12.0 min/);
  });

  it('is red', async () => {
    await renderWithFrozenClock();

    expect(screen.getByTestId('danger-filled-symbols').props.fill.payload >>> 0).toBe(0xffff6b6b);
  });
});

describe('7: a 0.3 kn target with hide slow on', () => {
  async function hideSlowTarget() {
    const { receiveLines } = await renderApp();
    await receiveLines([
      createFixLine(),
      createStationLines({ sog: 0.3 }),
      createStationLines({ mmsi: 1, bearingDeg: 90 }),
    ]);
    await pressControl('Hide slow', 'switch');
  }

  it('disappears from the radar', async () => {
    await hideSlowTarget();

    expect(listDrawnPoints('vessel-filled-symbols')).toEqual([[60, 0]]);
  });

  it('stays in the list', async () => {
    await hideSlowTarget();

    await openTab('Targets');

    expect(screen.getByText('244000001')).toBeOnTheScreen();
  });
});

describe('8: selection', () => {
  async function renderTarget() {
    const { receiveLines } = await renderApp();
    await receiveLines([createFixLine(), createStationLines({ type: 19, name: 'HELGA' })]);
  }

  it('fills the strip on a tap', async () => {
    await renderTarget();

    await tapPlot(TWO_NM_NORTH);

    expect(screen.getByTestId('target-strip')).toHaveTextContent(/HELGA.*244000001/);
  });

  it('opens the detail on a double tap', async () => {
    await renderTarget();

    await doubleTapPlot(TWO_NM_NORTH);

    expect(screen.getByRole('heading', { name: 'HELGA' })).toBeOnTheScreen();
  });
});

describe('9: at 6 nm', () => {
  it('minus changes the range to 3 nm', async () => {
    await renderApp();

    await pressControl('Decrease range');

    expect(screen.getByText('3 nm')).toBeOnTheScreen();
  });

  it('a pinch outward steps the range down', async () => {
    await renderApp();

    await pinchPlot(1.8);

    expect(screen.getByText('3 nm')).toBeOnTheScreen();
  });
});

describe('10: heading up without heading data', () => {
  async function renderWithoutHeading() {
    const { receiveLines } = await renderApp({ settings: { orientation: 'heading' } });
    await receiveLines([createFixLine({ sog: 5, cog: 90 }), createStationLines()]);
  }

  it('draws north up', async () => {
    await renderWithoutHeading();

    expect(listDrawnPoints('vessel-filled-symbols')).toEqual([[0, -60]]);
  });

  it('shows the note', async () => {
    await renderWithoutHeading();

    expect(screen.getByText('No heading/course')).toBeOnTheScreen();
  });
});
