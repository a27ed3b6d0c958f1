import type { DeviceServices } from './types';

let device: DeviceServices | null = null;

/** An entry point calls this once, before it renders `App`. */
export function installDevice(services: DeviceServices): void {
  device = services;
}

export function getDevice(): DeviceServices {
  if (!device) throw new Error('getDevice was called before installDevice');
  return device;
}
