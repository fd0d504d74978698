import { useRef, useState } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { ApiError, isRequestError } from '@/data';
import { useServices } from '@/services';
import { describeError } from './describeError';

type FieldErrorTarget<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'setError'
>;

export interface SubmissionState {
  isPending: boolean;
  /** What the latest attempt threw. */
  error?: unknown;
  /** The reason to show. Absent when the form's fields already show it. */
  errorMessage?: string;
}

interface OnlineSubmission<Input> extends SubmissionState {
  /** Never rejects. A call made while another is pending is ignored. */
  submitRequest: (input: Input) => Promise<void>;
}

function isFieldPath<Values extends FieldValues>(
  values: Values,
  path: string,
): path is FieldPath<Values> {
  return get(values, path) !== undefined;
}

/** Shows the server's field messages beside their fields. Returns whether all of them were shown. */
function applyFieldErrors<Values extends FieldValues>(
  form: FieldErrorTarget<Values>,
  error: unknown,
): boolean {
  const entries = error instanceof ApiError ? Object.entries(error.detail.fields ?? {}) : [];
  let appliedCount = 0;
  for (const [path, message] of entries) {
    if (!isFieldPath(form.getValues(), path)) continue;
    form.setError(path, { type: 'server', message }, { shouldFocus: appliedCount === 0 });
    appliedCount += 1;
  }
  return appliedCount > 0 && appliedCount === entries.length;
}

/** Runs an action that needs the server. Pass the result to `SubmitButton`. `form` keeps its input. */
export function useOnlineSubmit<Input = void, Values extends FieldValues = FieldValues>(
  sendInput: (input: Input) => Promise<unknown>,
  form?: FieldErrorTarget<Values>,
): OnlineSubmission<Input> {
  const { crashReporter } = useServices();
  const [state, setState] = useState<SubmissionState>({ isPending: false });
  // State updates are asynchronous, so only a ref stops a second call in the same frame.
  const isLocked = useRef(false);

  async function submitRequest(input: Input): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setState({ isPending: true });
    const outcome = await sendInput(input).then(
      () => ({}),
      (error: unknown) => {
        if (!isRequestError(error)) crashReporter.reportError(error);
        const isShownByFields = form !== undefined && applyFieldErrors(form, error);
        return { error, errorMessage: isShownByFields ? undefined : describeError(error) };
      },
    );
    isLocked.current = false;
    setState({ isPending: false, ...outcome });
  }

  return { ...state, submitRequest };
}
