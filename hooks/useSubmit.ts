import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getErrorResponse } from '@/services/api/errors';

import { useAction } from './useAction';

/**
 * Validates `form` and calls `save`. The server's field errors appear beside the fields of the same
 * name, any other failure as a toast, and what was typed stays.
 */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
) {
  function showFieldErrors(error: unknown) {
    const values = form.getValues();
    const fieldErrors = Object.entries(getErrorResponse(error)?.fields ?? {});
    const shownErrors = fieldErrors.filter(([name]) => name in values);
    if (shownErrors.length === 0) throw error;
    for (const [name, message] of shownErrors) {
      form.setError(name as Path<Input>, { message }, { shouldFocus: true });
    }
  }

  const { run, isRunning } = useAction(() =>
    form.handleSubmit((values) => save(values).catch(showFieldErrors))(),
  );
  return { submit: () => run(), isSubmitting: isRunning };
}
