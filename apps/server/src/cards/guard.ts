import { refuse } from '../platform/refused';

export async function cardNetworkGuard(): Promise<never> {
  refuse('UNAUTHENTICATED');
}
