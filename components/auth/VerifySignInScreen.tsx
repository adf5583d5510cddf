import { useRuntime } from '@/hooks/useRuntime';
import { useRequestSignInCodeMutation, useVerifySignInCodeMutation } from '@/services/api/account';
import { startSession } from '@/store/runtime';

import { CodeForm } from './CodeForm';

export function VerifySignInScreen({ contact }: { contact: string }) {
  const runtime = useRuntime();
  const [requestCode] = useRequestSignInCodeMutation();
  const [verifyCode] = useVerifySignInCodeMutation();

  async function signIn(code: string) {
    await startSession(runtime, await verifyCode({ codeInput: { contact, code } }).unwrap());
  }

  return (
    <CodeForm
      contact={contact}
      verifyCode={signIn}
      resendCode={() => requestCode({ contactInput: { contact } }).unwrap()}
    />
  );
}
