import { presentContactPickerAsync } from 'expo-contacts/legacy';

export interface PickedContact {
  /** Often a nickname, so the sender must confirm the legal name. */
  name: string;
  /** As saved: read each with `readPhone`. */
  phones: string[];
}

export interface Contacts {
  /** Needs the contacts permission. Null if the user backs out. */
  pick(): Promise<PickedContact | null>;
}

// The system picker hands over one contact, also under limited access. The address book is never loaded.
export const contacts: Contacts = {
  async pick() {
    const contact = await presentContactPickerAsync();
    if (!contact) return null;
    return {
      // iOS leaves `name` out of a picked contact. Korean names put the family name first.
      name: contact.name || [contact.lastName, contact.firstName].filter(Boolean).join(''),
      phones: (contact.phoneNumbers ?? []).flatMap(({ number }) => (number ? [number] : [])),
    };
  },
};
