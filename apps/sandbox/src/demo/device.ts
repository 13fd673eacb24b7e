import { createHash } from 'node:crypto';
import type { Person } from '../client';

/** Each demo person keeps one device, so that signing in from the sandbox page needs no password. */
export function demoDeviceSecret({ phone }: Person): string {
  return createHash('sha256').update(phone).digest('hex');
}
