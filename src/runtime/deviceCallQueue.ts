import type { AppStores, DeviceFeature } from '@/store/appStores';

export type DeviceCallQueue = (feature: DeviceFeature, call: () => Promise<void>) => Promise<void>;

/** Runs each feature's calls in order, and records a failure in the device store for display. */
export function createDeviceCallQueue(deviceStore: AppStores['device']): DeviceCallQueue {
  const lastCalls: Partial<Record<DeviceFeature, Promise<void>>> = {};

  function setFault(feature: DeviceFeature, message: string | undefined): void {
    const { faults } = deviceStore.getState();
    if (faults[feature] !== message)
      deviceStore.setState({ faults: { ...faults, [feature]: message } });
  }

  return (feature, call) => {
    const previousCall = lastCalls[feature] ?? Promise.resolve();
    lastCalls[feature] = previousCall.then(call).then(
      () => setFault(feature, undefined),
      (error: unknown) => setFault(feature, String(error)),
    );
    return lastCalls[feature];
  };
}
