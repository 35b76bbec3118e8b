import type { Device } from '@naira/contract';
import { v4 as randomUuid } from 'uuid';
import { DEVICE_NAME } from '../../device/device-name';
import { readSecret, writeSecret } from '../../device/secure-storage';

/** The key outlives logging out, so that signing in again here needs no code. */
export function thisDevice(): Device {
  const key = readSecret('device-key') ?? randomUuid();
  writeSecret('device-key', key);
  return { key, name: DEVICE_NAME };
}
