export { audit, type AuditResult } from './ledger/audit';
export { systemClock, type Clock } from './platform/clock';
export type { Config } from './platform/config';
export type { Context } from './platform/context';
export { createLog } from './platform/log';
export { migrate } from './platform/migrate';
export { createServer, type Server, type ServerOptions } from './server';
