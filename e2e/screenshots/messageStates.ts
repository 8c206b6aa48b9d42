import { MAN_OVERBOARD_SCENARIO } from '../../dev/simulator/coastalScenarios';
import { createStationLines } from '../../testSupport/lines';
import { openTab, tapControl } from '../support/controls';
import {
  connectSource,
  emitSocketState,
  playAcknowledgedScenario,
  playLines,
  playScenario,
  type StateSetups,
} from '../support/fakeDevice';

const LONG_TEXT =
  'SECURITE. CABLE LAYING IN PROGRESS BETWEEN 52-36.1N 004-05.2E AND 52-41.8N 004-19.7E UNTIL 142000 UTC. KEEP 1 NM CLEAR. GUARD VESSEL LISTENS ON VHF 16 AND 72';

export const MESSAGE_STATES: StateSetups = {
  async empty(page) {
    await connectSource(page);
    await openTab(page, 'Messages');
  },
  async unreadAndAddressed(page) {
    await playScenario(page, 2);
    await openTab(page, 'Messages');
    await tapControl(page, /^Unread, HELGA/);
  },
  async repeatedAndLong(page) {
    await playAcknowledgedScenario(page, 500, MAN_OVERBOARD_SCENARIO);
    await playLines(page, 1, () =>
      createStationLines({ type: 12, destMmsi: 235000006, text: LONG_TEXT }),
    );
    await openTab(page, 'Messages');
  },
  async connectionLost(page) {
    await playScenario(page, 2);
    await openTab(page, 'Messages');
    await tapControl(page, 'Mark all as read');
    await emitSocketState(page, { type: 'closedByPeer' });
  },
};
