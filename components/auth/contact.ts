import { z } from 'zod/v3';

import type { IconName, TextFieldProps } from '@/design-system';
import { LIMITS } from '@/services/api/limits.generated';
import { formatPhone } from '@/utils/text';
import { buildTextSchema } from '@/utils/validation';

export type ContactMethod = 'email' | 'phone';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const MOBILE_NUMBER_PATTERN = /^(?:\+65|0065|65)?([89]\d{7})$/;
// A number copied from a contacts app also carries invisible direction marks (Cf).
const SEPARATOR_PATTERN = /[\s().\p{Pd}\p{Cf}]/gu;

const emailSchema = buildTextSchema(LIMITS.ContactInput.contact, 'Enter your e-mail address.')
  .transform((text) => text.toLowerCase())
  .pipe(z.string().regex(EMAIL_PATTERN, 'Enter an e-mail address such as name@example.com.'));

const phoneSchema = z
  .string()
  .transform((text) => text.replace(SEPARATOR_PATTERN, ''))
  .refine(
    (text) => MOBILE_NUMBER_PATTERN.test(text),
    'Enter a Singapore mobile number: 8 digits, starting with 8 or 9.',
  )
  .transform((text) => text.replace(MOBILE_NUMBER_PATTERN, '+65$1'));

interface ContactMethodDetails {
  /** The contact's name inside a sentence. */
  noun: string;
  icon: IconName;
  schema: z.ZodType<string, z.ZodTypeDef, string>;
  fieldProps: TextFieldProps;
}

export const CONTACT_METHODS: Record<ContactMethod, ContactMethodDetails> = {
  email: {
    noun: 'e-mail',
    icon: 'mail-outline',
    schema: emailSchema,
    fieldProps: {
      label: 'E-mail address',
      placeholder: 'name@example.com',
      inputMode: 'email',
      autoComplete: 'email',
    },
  },
  phone: {
    noun: 'mobile number',
    icon: 'phone-portrait-outline',
    schema: phoneSchema,
    fieldProps: {
      label: 'Mobile number',
      prefix: '+65',
      placeholder: '9123 4567',
      inputMode: 'tel',
      autoComplete: 'tel-national',
    },
  },
};

/** Reads a route parameter, which a link may omit or misspell. */
export function parseContactMethod(parameter: string | undefined): ContactMethod {
  return parameter === 'phone' ? 'phone' : 'email';
}

/** Formats a normalized contact, with spaces that keep a number on one line. */
export function formatContact(contact: string): string {
  return contact.includes('@') ? contact : `+65 ${formatPhone(contact)}`.replaceAll(' ', '\u00a0');
}
