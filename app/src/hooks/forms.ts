import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { commonText } from '../constants/common';
import { askBeforeClosing } from '../lib/browserTabs';
import { confirm, type Question } from '../lib/feedback';

/** A form checked by a schema, so that the app and the server apply the same rules. */
export function useSchemaForm<In extends FieldValues, Out extends FieldValues>(
  schema: z.ZodType<Out, In>,
  defaultValues: NoInfer<DefaultValues<In>>,
): UseFormReturn<In, unknown, Out> {
  return useForm<In, unknown, Out>({ resolver: zodResolver(schema), defaultValues });
}

/** Asks before unsaved input is left behind. After a save, navigate inside the returned function. */
export function useLeaveGuard(
  dirty: boolean,
  question: Question = commonText.discard,
): (navigate: () => void) => void {
  const navigation = useNavigation();
  const released = useRef(false);
  useEffect(() => askBeforeClosing(() => dirty && !released.current), [dirty]);
  usePreventRemove(dirty, async ({ data: { action } }) => {
    // A reset is the app's own doing: the course is gone.
    if (released.current || action.type === 'RESET' || (await confirm(question))) navigation.dispatch(action);
  });
  return (navigate) => {
    released.current = true;
    navigate();
  };
}

/** `value`, once it has stopped changing. */
export function useDebounced<T>(value: T, delayMs = 200): T {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
