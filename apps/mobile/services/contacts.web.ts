import type { Contacts } from './contacts';

export const contacts: Contacts = { pick: async () => null };
