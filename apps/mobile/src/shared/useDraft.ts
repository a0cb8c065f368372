import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';

/** Hands a form's values to `keep` at each change, so that what was typed outlives Back and a flat battery. */
export function useDraft<Values extends FieldValues>(
  subscribe: UseFormSubscribe<Values>,
  keep: (values: Values) => unknown,
) {
  const onChange = useEffectEvent(keep);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values, name }) => void (name && onChange(values)) }),
    [subscribe],
  );
}
