import { router } from 'expo-router';

import { CONTACT_METHODS, type ContactMethod, formatContact } from '@/components/auth/contact';
import { ContactForm } from '@/components/auth/ContactForm';
import { useUser } from '@/hooks/useUser';
import { useRequestContactCodeMutation } from '@/services/api/account';

export function ChangeContactScreen({ method }: { method: ContactMethod }) {
  const currentContact = useUser()?.[method];
  const [requestCode] = useRequestContactCodeMutation();
  const outcome = currentContact
    ? `It then replaces ${formatContact(currentContact)} for signing in.`
    : 'You can then sign in with it too.';
  return (
    <ContactForm
      method={method}
      title={`${currentContact ? 'Change' : 'Add'} your ${CONTACT_METHODS[method].noun}`}
      message={`We'll send a code to check that it's yours. ${outcome}`}
      requestCode={(contact) => requestCode({ contactInput: { contact } }).unwrap()}
      onCodeSent={(contact) => router.push({ pathname: '/settings/verify', params: { contact } })}
    />
  );
}
