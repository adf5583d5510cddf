import { router } from 'expo-router';

import { useRequestSignInCodeMutation } from '@/services/api/account';

import { CONTACT_METHODS, type ContactMethod } from './contact';
import { ContactForm } from './ContactForm';

export function SignInScreen({ method }: { method: ContactMethod }) {
  const [requestCode] = useRequestSignInCodeMutation();
  return (
    <ContactForm
      method={method}
      title={`Your ${CONTACT_METHODS[method].noun}`}
      message="We'll send you a 6-digit code. If you're new, this creates your account."
      requestCode={(contact) => requestCode({ contactInput: { contact } }).unwrap()}
      onCodeSent={(contact) => router.push({ pathname: '/verify', params: { contact } })}
    />
  );
}
