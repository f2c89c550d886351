import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useForm as useHookForm } from 'react-hook-form';

/**
 * A react-hook-form on one of the rules' schemas, with `submit()`. `onSubmit(values)` gets checked values. If it
 * throws, what was typed stays, and the server's message goes under its field or into `FormError`.
 */
export function useForm(schema, defaultValues, onSubmit) {
  const form = useHookForm({ defaultValues, resolver: yupResolver(schema, { stripUnknown: true }) });
  const state = useRef({ isSubmitting: false, shownFields: new Set() }).current;

  async function save(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      const fields = Object.entries(error.fields ?? {}).filter(([name]) => state.shownFields.has(name));
      for (const [name, message] of fields) form.setError(name, { message });
      if (!fields.length) form.setError('root', { message: error.message, type: error.code });
    }
  }

  async function submit() {
    if (state.isSubmitting) return;
    state.isSubmitting = true;
    await form
      .handleSubmit(save)()
      .finally(() => (state.isSubmitting = false));
  }

  return { ...form, submit, isSaving: () => state.isSubmitting, shownFields: state.shownFields };
}
