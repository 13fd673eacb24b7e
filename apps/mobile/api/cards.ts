import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { keptOffline, queryClient } from './queryClient';

export const cardsQuery = queryOptions({
  queryKey: ['cards'],
  queryFn: async () => (await call('GET /cards')).items,
  ...keptOffline,
});

/** After a failure too: a change whose reply was lost may have been made. */
const refreshCards = (): Promise<void> => queryClient.invalidateQueries(cardsQuery);

export async function switchCard(id: string, active: boolean): Promise<void> {
  await call('PATCH /cards/:id', { params: { id }, body: { active } }).finally(refreshCards);
}

export function deleteCard(id: string): Promise<void> {
  return call('DELETE /cards/:id', { params: { id } }).finally(refreshCards);
}
