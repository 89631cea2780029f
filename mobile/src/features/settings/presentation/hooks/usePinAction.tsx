import {errorText} from '@api';
import {confirm, toast} from '@components/ui';
import {PinPrompt, useSecurityStatus} from '@features/payments';
import {useState, type ReactElement} from 'react';

interface PinAction<Result> {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  run: (pin?: string) => Promise<Result>;
  onDone: (result: Result) => unknown;
}

interface PinActions<Result> {
  ask: (action: PinAction<Result>) => Promise<void>;
  /** Render this once. */
  prompt: ReactElement | null;
}

/** Runs a change behind the PIN or, on an account that has none, behind a plain question. */
export function usePinAction<Result = unknown>(): PinActions<Result> {
  const hasPin = useSecurityStatus().data?.hasPin;
  const [action, setAction] = useState<PinAction<Result> | null>(null);

  async function ask(next: PinAction<Result>): Promise<void> {
    if (hasPin) return setAction(next);
    if (!(await confirm(next))) return;
    try {
      await next.onDone(await next.run());
    } catch (error) {
      toast(errorText(error), 'danger');
    }
  }

  const prompt = action && (
    <PinPrompt
      visible
      title={action.title}
      message={action.message}
      onSubmit={action.run}
      onDone={result => {
        setAction(null);
        action.onDone(result);
      }}
      onClose={() => setAction(null)}
    />
  );
  return {ask, prompt};
}
