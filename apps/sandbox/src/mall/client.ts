import { callerOf, withToken, type Caller, type Transport } from '../client/http';

/** Calls the API as a mall's server does, with its key. */
export function mallCaller(transport: Transport, key: string): Caller {
  return callerOf((route, input) => transport(route, withToken(input, key)));
}
