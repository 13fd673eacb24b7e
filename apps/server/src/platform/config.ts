import type { PoolConfig } from 'pg';

export type Mode = 'sandbox' | 'production';

export interface GatewayConfig {
  url: string;
  /** Signs each request. */
  key: string;
  timeoutMs: number;
}

export interface Config {
  mode: Mode;
  database: PoolConfig & { max: number };
  /** The secret from which every other key is derived. It is never stored in the database. */
  secretKey: string;
  bank: GatewayConfig;
  sms: GatewayConfig;
  /** Without `url`, messages go to Expo's own service. */
  push: { url?: string; accessToken?: string };
  /** Checks the card network's signature. */
  cardNetworkKey: string;
  /** How many proxies stand in front of the server and report the client's address. */
  trustedProxies: number;
}
