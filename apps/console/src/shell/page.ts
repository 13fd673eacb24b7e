import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

export interface ConsolePage {
  /** Under /console, as in `companies/:id`. */
  path: string;
  component: ComponentType;
  /** With this text, the page is listed in the menu. */
  menu?: ParseKeys;
}
