import { router } from 'expo-router';
import { toast } from 'sonner-native';

import { CodeForm } from '@/components/auth/CodeForm';
import { formatContact } from '@/components/auth/contact';
import {
  useRequestContactCodeMutation,
  useVerifyContactCodeMutation,
} from '@/services/api/account';

export function VerifyContactScreen({ contact }: { contact: string }) {
  const [requestCode] = useRequestContactCodeMutation();
  const [verifyCode] = useVerifyContactCodeMutation();

  async function saveContact(code: string) {
    await verifyCode({ codeInput: { contact, code } }).unwrap();
    toast.success(`You can now sign in with ${formatContact(contact)}.`);
    router.dismissTo('/account');
  }

  return (
    <CodeForm
      contact={contact}
      verifyCode={saveContact}
      resendCode={() => requestCode({ contactInput: { contact } }).unwrap()}
    />
  );
}
