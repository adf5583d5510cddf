import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { PageIntro } from '@/components/common/PageIntro';
import { createResolver } from '@/components/forms/createResolver';
import { FormTextField } from '@/components/forms/FormFields';
import { Button, Header, Screen } from '@/design-system';
import { useSubmit } from '@/hooks/useSubmit';
import { getErrorCode } from '@/services/api/errors';

import { CONTACT_METHODS, type ContactMethod } from './contact';

interface ContactFormProps {
  method: ContactMethod;
  title: string;
  message: string;
  requestCode: (contact: string) => Promise<unknown>;
  onCodeSent: (contact: string) => void;
}

/** The screen that asks for an e-mail address or mobile number, and sends it a code. */
export function ContactForm({ method, title, message, requestCode, onCodeSent }: ContactFormProps) {
  const { schema, fieldProps } = CONTACT_METHODS[method];
  const [previousContact, setPreviousContact] = useState<string>();
  const form = useForm({
    resolver: createResolver(z.object({ contact: schema })),
    defaultValues: { contact: '' },
  });

  const { submit, isSubmitting } = useSubmit(form, async ({ contact }) => {
    await requestCode(contact).catch((error: unknown) => {
      // After Back, a rate limit must not keep the user from entering the code already sent.
      if (contact !== previousContact || getErrorCode(error) !== 'rate_limited') throw error;
    });
    setPreviousContact(contact);
    onCodeSent(contact);
  });

  return (
    <Screen
      header={<Header />}
      footer={<Button label="Send code" isLoading={isSubmitting} onPress={submit} />}
    >
      <PageIntro title={title}>{message}</PageIntro>
      <FormTextField
        {...fieldProps}
        control={form.control}
        name="contact"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
