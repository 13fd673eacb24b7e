import { z } from 'zod';
import { LANGUAGES } from '../languages';
import { id, idParams, instant, pageOf, pageQuery, text } from './fields';
import type { Refusals, Routes } from './route';

export const notificationRefusals = {} as const satisfies Refusals;

const notification = z.object({
  id,
  userId: id,
  type: z.enum(['Payment', 'Notice', 'Promo']),
  body: z.string(),
  subject: z
    .enum(['payment', 'topUp', 'gift', 'sale', 'settlement', 'application'])
    .nullable()
    .describe('What a tap opens'),
  subjectId: id.nullable(),
  read: z.boolean(),
  createdAt: instant,
});
export type Notification = z.infer<typeof notification>;

/** The `data` of a push. */
export type PushData = Pick<Notification, 'id' | 'subject' | 'subjectId'>;

/** Keeps a push well under the 4 KB that Apple and Google carry. */
const MAX_ANNOUNCEMENT_LENGTH = 500;

const newAnnouncement = z.object({
  id: id.describe('Chosen by the caller, so that a repeat sends nothing twice'),
  type: z.enum(['Notice', 'Promo']),
  bodyKo: text(MAX_ANNOUNCEMENT_LENGTH).min(1),
  bodyEn: text(MAX_ANNOUNCEMENT_LENGTH).default('').describe('If empty, everyone gets the Korean'),
});

const announcement = z.object({
  id,
  type: newAnnouncement.shape.type,
  bodyKo: z.string(),
  bodyEn: z.string(),
  recipients: z.int().describe('Inboxes reached so far'),
  createdAt: instant,
  finishedAt: instant.nullable(),
});
export type Announcement = z.infer<typeof announcement>;

const notificationSettings = z.object({
  promoPushes: z
    .boolean()
    .describe('Whether promotions are pushed. Off at first; they reach the inbox either way.'),
});

export const notificationRoutes = {
  'GET /notifications': {
    summary: "The inbox, newest first, in the given language or else the user's",
    access: 'user',
    query: pageQuery.extend({ language: z.enum(LANGUAGES).optional() }),
    reply: pageOf(notification),
  },
  'GET /notifications/unread': {
    summary: 'How many of the newest 500 notifications are unread',
    access: 'user',
    reply: z.object({ count: z.int() }),
  },
  'POST /notifications/:id/read': {
    summary: 'Marks one notification read',
    access: 'user',
    params: idParams,
  },
  'POST /notifications/read': { summary: 'Marks the whole inbox read', access: 'user' },
  'GET /me/notification-settings': {
    summary: 'Which optional pushes the user has agreed to',
    access: 'user',
    reply: notificationSettings,
  },
  'PUT /me/notification-settings': {
    summary: 'Turns promotion pushes on or off',
    access: 'user',
    body: notificationSettings,
    reply: notificationSettings,
  },
  'POST /devices': {
    summary: "Registers this phone's Expo push token, until it signs out",
    access: 'user',
    body: z.object({
      token: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, 'Not an Expo push token'),
    }),
  },
  'GET /operator/announcements': {
    summary: 'Announcements and promotions, newest first',
    access: 'operator',
    query: pageQuery,
    reply: pageOf(announcement),
  },
  'POST /operator/announcements': {
    summary: 'Sends an announcement or a promotion to every user',
    access: 'operator',
    body: newAnnouncement,
    reply: announcement,
  },
} as const satisfies Routes;
