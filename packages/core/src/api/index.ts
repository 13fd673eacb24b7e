import type { z } from 'zod';
import { generalRefusals, generalRoutes } from './general';
import { signInRefusals, signInRoutes } from './sign-in';
import { paymentRefusals, paymentRoutes } from './payments';
import { bankAccountRefusals, bankAccountRoutes } from './bank-accounts';
import { topUpRefusals, topUpRoutes } from './top-ups';
import { giftRefusals, giftRoutes } from './gifts';
import { companyGiftRefusals, companyGiftRoutes } from './company-gifts';
import { fraudRefusals, fraudRoutes } from './fraud';
import { merchantRefusals, merchantRoutes } from './merchants';
import { settlementRefusals, settlementRoutes } from './settlements';
import { cardRefusals, cardRoutes } from './cards';
import { mallRefusals, mallRoutes } from './malls';
import { nearbyRefusals, nearbyRoutes } from './nearby';
import { notificationRefusals, notificationRoutes } from './notifications';
import { operatorRefusals, operatorRoutes } from './operators';
import { walletRoutes } from './wallet';

export * from './general';
export * from './sign-in';
export * from './payments';
export * from './bank-accounts';
export * from './top-ups';
export * from './gifts';
export * from './company-gifts';
export * from './fraud';
export * from './merchants';
export * from './settlements';
export * from './cards';
export * from './malls';
export * from './nearby';
export * from './notifications';
export * from './operators';
export * from './wallet';
export * from './fields';
export * from './route';

/** The whole HTTP API, under /api. The server serves it, and the clients take their types from it. */
export const routes = {
  ...generalRoutes,
  ...signInRoutes,
  ...paymentRoutes,
  ...bankAccountRoutes,
  ...topUpRoutes,
  ...giftRoutes,
  ...companyGiftRoutes,
  ...fraudRoutes,
  ...merchantRoutes,
  ...settlementRoutes,
  ...cardRoutes,
  ...mallRoutes,
  ...nearbyRoutes,
  ...notificationRoutes,
  ...operatorRoutes,
  ...walletRoutes,
};

export const refusals = {
  ...generalRefusals,
  ...signInRefusals,
  ...paymentRefusals,
  ...bankAccountRefusals,
  ...topUpRefusals,
  ...giftRefusals,
  ...companyGiftRefusals,
  ...fraudRefusals,
  ...merchantRefusals,
  ...settlementRefusals,
  ...cardRefusals,
  ...mallRefusals,
  ...nearbyRefusals,
  ...notificationRefusals,
  ...operatorRefusals,
};

export type Api = typeof routes;
export type RouteName = keyof Api;
export type RefusalCode = keyof typeof refusals;

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type RouteInput<Name extends RouteName> = {
  [Key in Part & keyof Api[Name]]: z.input<Api[Name][Key]>;
};

/** What the server has once it has parsed the request. */
export type ParsedInput<Name extends RouteName> = {
  [Key in Part & keyof Api[Name]]: z.output<Api[Name][Key]>;
};

export type RouteReply<Name extends RouteName> = Api[Name] extends { reply: infer Reply }
  ? z.output<Reply>
  : void;
