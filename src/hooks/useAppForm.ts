import {
  useForm,
  type FieldValues,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import { useServices } from './useServices';

/** `useForm`, with the error haptic when validation rejects a submit. */
export function useAppForm<Values extends FieldValues, Output = Values>(
  props: UseFormProps<Values, unknown, Output>,
): UseFormReturn<Values, unknown, Output> {
  // useForm returns the same object on each render, and replaces its formState.
  'use no memo';
  const { haptics } = useServices();
  const form = useForm(props);
  return {
    ...form,
    handleSubmit: (onValid, onInvalid) =>
      form.handleSubmit(onValid, (errors, event) => {
        haptics.trigger('notificationError');
        return onInvalid?.(errors, event);
      }),
  };
}
