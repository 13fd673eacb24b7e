import type { Feature } from '../platform/serve';
import { announce, deliverAnnouncements, listAnnouncements } from './announcements';
import { countUnread, markAllRead, markRead, readInbox } from './inbox';
import { hasPromoConsent, setPromoConsent } from './promo-consent';
import { registerPushToken } from './push-tokens';
import { readPushReceipts } from './push-receipts';
import { sendPushes } from './send-pushes';

export const notificationsFeature: Feature = {
  routes(serve, context) {
    const { db } = context;
    serve('GET /notifications', ({ caller, query }) =>
      readInbox(db, caller.userId, query.language ?? caller.language, query.cursor),
    );
    serve('GET /notifications/unread', async ({ caller }) => ({
      count: await countUnread(db, caller.userId),
    }));
    serve('POST /notifications/:id/read', ({ caller, params }) =>
      markRead(db, caller.userId, params.id),
    );
    serve('POST /notifications/read', ({ caller }) => markAllRead(db, caller.userId));
    serve('GET /me/notification-settings', async ({ caller }) => ({
      promoPushes: await hasPromoConsent(db, caller.userId),
    }));
    serve('PUT /me/notification-settings', async ({ caller, body }) => {
      await setPromoConsent(context, caller.userId, body.promoPushes);
      return body;
    });
    serve('POST /devices', ({ caller, body }) => registerPushToken(db, caller, body.token));
    serve('GET /operator/announcements', ({ query }) => listAnnouncements(db, query.cursor));
    serve('POST /operator/announcements', ({ caller, body }) =>
      announce(context, caller.operatorId, body),
    );
  },
  jobs: [deliverAnnouncements, sendPushes, readPushReceipts],
};
