import { refuse } from '../platform/refused';

export async function mallGuard(): Promise<never> {
  refuse('UNAUTHENTICATED');
}
