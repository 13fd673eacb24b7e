import type { FastifyInstance } from 'fastify';
import type { Config } from '@voucher/server/platform/config';
import type { MovableClock } from './clock';
import type { DataDirectory } from './data-directory';
import type { Sandbox } from './sandbox';

/** A part of the outside world beyond the bank and SMS. It starts before the server does. */
export type StartExtension = (setting: {
  clock: MovableClock;
  data: DataDirectory;
  phoneHost?: string;
}) => Promise<Extension>;

export interface Extension {
  /** Points the server at it. */
  config?: Partial<Config>;
  /** Adds routes under /sandbox/api. `sandbox.url` is set by the time that they are called. */
  serve?(api: FastifyInstance, sandbox: Sandbox): void;
  /** Runs at every start of a sandbox with demo data, once that data is there and it listens. */
  joinDemo?(sandbox: Sandbox): Promise<void>;
  close?(): Promise<void>;
}
