import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { describeError } from '../../i18n/describeError';

/** A form that calls the server, and keeps the failure to show beside its button. */
export function useAccountForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  onSubmit: (values: Values) => Promise<void>,
) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [failureMessage, setFailureMessage] = useState<string>();
  const request = useAsyncAction(
    () => {
      setFailureMessage(undefined);
      return form.handleSubmit((values) => onSubmit(values))();
    },
    (error) => setFailureMessage(describeError(error)),
  );

  function clearErrors() {
    setFailureMessage(undefined);
    form.clearErrors();
  }

  return {
    form,
    submission: {
      submitForm: () => request.run(),
      isSubmitting: request.isRunning,
      failureMessage,
      clearErrors,
    },
  };
}

export type Submission = ReturnType<typeof useAccountForm>['submission'];
