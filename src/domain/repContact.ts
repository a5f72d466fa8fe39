import type { Rep } from '@/contract/reps';

const CONTACT_METHODS = ['call', 'text', 'email'] as const;
export type ContactMethod = (typeof CONTACT_METHODS)[number];

export interface ContactMessage {
  subject: string;
  body: string;
}

/** Removes punctuation, and an extension such as `x12`, whose digits would corrupt the number. */
function getDialableNumber(phone: string): string {
  return phone.replace(/(\d)[\s,;]*[a-z#].*$/i, '$1').replace(/[^\d+]/g, '');
}

export function getContactMethods(rep: Rep): ContactMethod[] {
  return CONTACT_METHODS.filter((method) =>
    method === 'email' ? rep.email.trim() !== '' : getDialableNumber(rep.phone) !== '',
  );
}

export function buildContactUrl(
  rep: Rep,
  method: ContactMethod,
  { message, platform }: { message?: ContactMessage; platform: string },
): string {
  const phoneNumber = getDialableNumber(rep.phone);
  switch (method) {
    case 'call':
      return `tel:${phoneNumber}`;
    case 'text': {
      // Messages on iOS reads the body after `&`, where RFC 5724 specifies `?`.
      const separator = platform === 'ios' ? '&' : '?';
      const query = message ? `${separator}body=${encodeURIComponent(message.body)}` : '';
      return `sms:${phoneNumber}${query}`;
    }
    case 'email': {
      const address = encodeURIComponent(rep.email.trim()).replace('%40', '@');
      const query = message
        ? `?subject=${encodeURIComponent(message.subject)}&body=${encodeURIComponent(message.body)}`
        : '';
      return `mailto:${address}${query}`;
    }
  }
}

/** Groups a North American number in E.164 form. Any other stays as the supplier wrote it. */
export function formatPhoneNumber(phone: string): string {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '+1 ($1) $2-$3');
}

/** Returns what `method` reaches, as displayed to the user. */
export function getContactAddress(rep: Rep, method: ContactMethod): string {
  return method === 'email' ? rep.email : formatPhoneNumber(rep.phone);
}
