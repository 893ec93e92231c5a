import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { ServiceContext } from '@/services/app-services';
import { createFailure, type Result } from '@dockleaf/core/result';
import { useServices } from './use-services';
import { useSnackbar } from './use-snackbar';
import { useSubscriptionGate } from './use-subscription-gate';

/** `unexpected` stands for a thrown error. */
type ActionErrorCode<Code> = Exclude<Code, 'subscription_required'> | 'unexpected';

interface ServiceActionOptions<Input, Value, Code extends string> {
  /** A null message shows nothing, for a code that `onFailure` handles. */
  errorMessages: Record<ActionErrorCode<Code>, string | null>;
  /** With `inline`, the caller renders `errorMessage`. The default is `snackbar`. */
  errorDisplay?: 'snackbar' | 'inline';
  onSuccess?: (value: Value, input: Input) => void;
  onFailure?: (code: ActionErrorCode<Code>, input: Input) => void;
}

export interface ServiceAction<Input> {
  execute: (input: Input) => void;
  isPending: boolean;
  errorMessage: string | null;
}

/**
 * Runs a service function for a user's press. A press is ignored while a call is pending,
 * `subscription_required` opens the Paywall and retries after a purchase, any other failure shows
 * its message, and success reloads every query.
 */
export function useServiceAction<Value, Input = void, Code extends string = never>(
  service: (context: ServiceContext, input: Input) => Promise<Result<Value, Code>>,
  options: NoInfer<ServiceActionOptions<Input, Value, Code>>,
): ServiceAction<Input> {
  const context = useServices();
  const queryClient = useQueryClient();
  const requireSubscription = useSubscriptionGate();
  const showSnackbar = useSnackbar();
  // Unlike `isPending`, the ref also blocks a second press that precedes the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function setPending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handleFailure(code: ActionErrorCode<Code>, input: Input): void {
    const message = options.errorMessages[code];
    setErrorMessage(message);
    if (message !== null && options.errorDisplay !== 'inline') showSnackbar(message);
    options.onFailure?.(code, input);
  }

  async function callService(input: Input): Promise<void> {
    if (isPendingRef.current) return;
    setPending(true);
    setErrorMessage(null);
    const result = await service(context, input).catch((error: unknown) => {
      context.logError(error);
      return createFailure('unexpected');
    });
    setPending(false);

    if (result.ok) {
      options.onSuccess?.(result.value, input);
      await queryClient.invalidateQueries();
    } else if (result.code === 'subscription_required') {
      requireSubscription(() => void callService(input));
    } else {
      handleFailure(result.code as ActionErrorCode<Code>, input);
    }
  }

  return { execute: (input) => void callService(input), isPending, errorMessage };
}
