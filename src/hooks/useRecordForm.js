import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from './useServices.js';

const asErrors = (problems) =>
  Object.fromEntries(Object.entries(problems).map(([name, message]) => [name, { type: 'rule', message }]));

/**
 * A form's state. `check(values)` gives the problems that `rules/` finds, and `save(values, newId)` stores them. `newId`
 * stays the same until a save succeeds, so a create that is tried again makes no duplicate. Spread `field(name)` into
 * a field; `error` is whatever went wrong that belongs to no field on show.
 */
export function useRecordForm({ initial, check = () => ({}), save }) {
  const { newId } = useServices().platform;
  const [id, setId] = useState(newId);
  const [failure, setFailure] = useState(null);
  const submitting = useRef(false);
  const shownFields = useRef(new Set());
  const form = useForm({ defaultValues: initial, resolver: (values) => ({ values, errors: asErrors(check(values)) }) });
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const values = form.watch();

  async function saveValues(valid) {
    try {
      await save(valid, id);
      setId(newId());
    } catch (error) {
      const beside = Object.entries(error.details?.fields ?? {}).filter(([name]) => shownFields.current.has(name));
      beside.forEach(([name, message]) => form.setError(name, { message }));
      if (beside.length === 0) setFailure(error.message);
    }
  }

  function reportUnshown(found) {
    const unshown = Object.keys(found).find((name) => !shownFields.current.has(name));
    if (unshown) setFailure(found[unshown].message);
  }

  async function submit() {
    if (submitting.current) return;
    submitting.current = true;
    setFailure(null);
    await form.handleSubmit(saveValues, reportUnshown)();
    submitting.current = false;
  }

  const set = (name, value) => form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });

  function field(name) {
    shownFields.current.add(name);
    return { value: values[name], error: errors[name]?.message, onChange: (value) => set(name, value) };
  }

  return {
    values,
    field,
    set,
    submit,
    reset: form.reset,
    error: failure,
    hasProblems: Object.keys(errors).length > 0,
    dirty: isDirty,
    saving: isSubmitting,
  };
}
