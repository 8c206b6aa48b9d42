import type { ParsedLine } from '@/engine/nmea/types';
import { createConnection } from '@/services/connection/connection';
import { isSameAddress } from '@/services/connection/endpoint';
import {
  openTestSocket,
  runSourceTest,
  type SourceTestResult,
  type TestedSource,
} from '@/services/connection/sourceTest';
import type {
  ConnectionProfile,
  ConnectionState,
  SourceEndpoint,
} from '@/services/connection/types';
import type { AppServices } from '@/services/types';
import type { AppStores } from '@/store/appStores';

import type { TrafficController } from './trafficController';

/** Connects the active source to the traffic controller. */
export interface SourceController {
  /** Reconnects, and clears the traffic, only when `profile` is a different source. */
  setProfile(profile: ConnectionProfile | null): void;
  retryConnection(): void;
  checkTimeouts(): void;
  /** Unlike the store's copy, this has the `lastSentenceAt` of the very last line. */
  getConnectionState(): ConnectionState;
  /** Returns a function that cancels the test. */
  testSource(endpoint: SourceEndpoint, onProgress: (result: SourceTestResult) => void): () => void;
}

export function createSourceController(
  services: AppServices,
  stores: AppStores,
  traffic: TrafficController,
  onLineApplied: (nowMs: number) => void,
): SourceController {
  let activeProfile: ConnectionProfile | null = null;
  let testListener: ((parsedLine: ParsedLine) => void) | null = null;

  const connection = createConnection(services, {
    onLine(line, parsedLine, nowMs) {
      testListener?.(parsedLine);
      traffic.applyLine(line, parsedLine, nowMs);
      onLineApplied(nowMs);
    },
    onLineTooLong: traffic.recordOverlongLine,
    onStateChange() {
      stores.connection.setState(connection.getState(), true);
    },
  });

  /** Many devices accept a single client, so the active source is tested on its open socket. */
  function listenToActiveSource(onLine: (parsedLine: ParsedLine) => void): TestedSource {
    testListener = onLine;
    connection.retryConnection();
    return {
      getState() {
        const { status, errorCause, errorText, retryAtMs } = connection.getState();
        // During a retry the state still holds the failure of the attempt before.
        const hasFailed = errorCause !== null && retryAtMs !== null;
        return {
          isOpen: status !== 'connecting' && errorCause === null,
          failure: hasFailed ? { errorCause, errorText } : null,
        };
      },
      stopListening() {
        if (testListener === onLine) testListener = null;
      },
    };
  }

  return {
    setProfile(profile) {
      if (isSameSource(profile, activeProfile)) return;
      activeProfile = profile;
      if (profile === null) connection.disconnect();
      else connection.connect(profile);
      stores.radarUi.setState(stores.radarUi.getInitialState());
      traffic.resetTraffic(profile?.sourceType ?? 'device');
    },
    retryConnection: connection.retryConnection,
    checkTimeouts: connection.checkTimeouts,
    getConnectionState: connection.getState,
    testSource(endpoint, onProgress) {
      const isActiveSource = activeProfile !== null && isSameAddress(endpoint, activeProfile);
      return runSourceTest(
        (onLine) =>
          isActiveSource
            ? listenToActiveSource(onLine)
            : openTestSocket(services, endpoint, onLine),
        services.clock,
        onProgress,
      );
    },
  };
}

function isSameSource(first: ConnectionProfile | null, second: ConnectionProfile | null): boolean {
  if (first === null || second === null) return first === second;
  return (
    first.id === second.id && first.sourceType === second.sourceType && isSameAddress(first, second)
  );
}
