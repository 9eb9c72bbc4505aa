import { SimulatedDevice, syncDevices, type SyncEndpoint } from './SimulatedDevice';
import { listQueuedIds } from './testDatabase';

/**
 * Syncs `devices`, and expects each to end with an empty queue and the records of a fresh install.
 * Resolves with that fresh install.
 */
export async function expectConvergence(
  endpoint: SyncEndpoint,
  devices: SimulatedDevice[],
): Promise<SimulatedDevice> {
  await syncDevices(...devices);
  const newDevice = await SimulatedDevice.create(endpoint);
  await newDevice.runSync();
  for (const device of devices) {
    expect(device.readRecords()).toEqual(newDevice.readRecords());
    expect(listQueuedIds(device.database)).toEqual([]);
  }
  return newDevice;
}
