import type { ScreenTable } from '@/app/screenTable';
import { AddCardScreen } from './AddCardScreen';
import { CardsScreen } from './CardsScreen';

export type CardParams = { Cards: undefined; AddCard: undefined };

export const cardScreens: ScreenTable<CardParams> = {
  // Not a money screen: a lost card must be stoppable from any phone.
  Cards: { component: CardsScreen, path: 'cards' },
  AddCard: { component: AddCardScreen, path: 'cards/new', money: true },
};
