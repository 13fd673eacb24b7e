import type { notificationRefusals } from '@voucher/core/api';
import type { RefusalTexts } from '../types';

export const notifications = {
  refusals: {} satisfies RefusalTexts<typeof notificationRefusals>,
};
