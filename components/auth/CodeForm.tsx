import { useState } from 'react';
import { toast } from 'sonner-native';

import { PageIntro } from '@/components/common/PageIntro';
import { Button, CODE_LENGTH, CodeField, Header, Screen, Text } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { getErrorResponse } from '@/services/api/errors';

import { formatContact } from './contact';
import { useCountdown } from './useCountdown';

/** The server's default CODE_RESEND_INTERVAL. */
const RESEND_INTERVAL_SECONDS = 30;

interface CodeFormProps {
  contact: string;
  verifyCode: (code: string) => Promise<unknown>;
  resendCode: () => Promise<unknown>;
}

/** The screen that takes the six-digit code sent to `contact`. The last digit submits it. */
export function CodeForm({ contact, verifyCode, resendCode }: CodeFormProps) {
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const { secondsLeft, restart: restartCountdown } = useCountdown(RESEND_INTERVAL_SECONDS);

  const verification = useAction(async (typedCode: string) => {
    if (typedCode.length < CODE_LENGTH) return setCodeError('Enter all 6 digits.');
    await verifyCode(typedCode).catch((error: unknown) => {
      const message = getErrorResponse(error)?.fields?.code;
      if (!message) throw error;
      setCode('');
      setCodeError(message);
    });
  });

  const resend = useAction(async () => {
    await resendCode();
    restartCountdown();
    setCode('');
    setCodeError(undefined);
    toast.success('We sent a new code.');
  });

  function changeCode(nextCode: string) {
    // A seventh digit leaves the code unchanged, and must not spend another attempt.
    if (nextCode === code) return;
    setCode(nextCode);
    setCodeError(undefined);
    if (nextCode.length === CODE_LENGTH) verification.run(nextCode);
  }

  return (
    <Screen
      header={<Header />}
      footer={
        <Button
          label="Confirm"
          isLoading={verification.isRunning}
          onPress={() => verification.run(code)}
        />
      }
    >
      <PageIntro title="Enter your code">
        We sent it to <Text variant="label">{formatContact(contact)}</Text>. It works for 10
        minutes.
      </PageIntro>
      <CodeField
        label="6-digit code"
        hint={contact.includes('@') ? "Can't find it? Check your spam folder." : undefined}
        value={code}
        onChange={changeCode}
        error={codeError}
      />
      <Button
        variant="outline"
        isCompact
        label={secondsLeft > 0 ? `Send a new code in ${secondsLeft} s` : 'Send a new code'}
        isDisabled={secondsLeft > 0}
        isLoading={resend.isRunning}
        onPress={resend.run}
      />
    </Screen>
  );
}
