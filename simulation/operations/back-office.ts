import { dayOf } from '../model/arithmetic';
import { runSettlements } from '../scheme';
import { recordIdOf, type Operation } from './turn';

export function review(decision: 'release' | 'reject'): Operation {
  return async ({ stage, scheme: { operator, releaseDays }, random }) => {
    const hold = random.pick((await operator.call('GET /operator/holds', { query: {} })).items);
    if (!hold) return undefined;
    const input = { params: { id: hold.id }, body: {} };
    const id = recordIdOf(await operator.send(`POST /operator/holds/:id/${decision}`, input));
    if (id && decision === 'release') releaseDays.set(id, dayOf(stage.sandbox.clock.now()));
    return id;
  };
}

export const settle: Operation = async ({ stage, scheme }) =>
  (await runSettlements(stage, scheme)) ? 'settled' : undefined;
