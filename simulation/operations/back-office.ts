import { runSettlements } from '../scheme';
import { recordIdOf, type Operation } from './turn';

export function review(decision: 'release' | 'reject'): Operation {
  return async ({ scheme: { operator }, random }) => {
    const hold = random.pick((await operator.call('GET /operator/holds', { query: {} })).items);
    if (!hold) return undefined;
    const input = { params: { id: hold.id }, body: {} };
    return recordIdOf(await operator.send(`POST /operator/holds/:id/${decision}`, input));
  };
}

export const settle: Operation = async ({ stage, scheme }) =>
  (await runSettlements(stage, scheme)) ? 'settled' : undefined;
