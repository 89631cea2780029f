import {useRef, useState} from 'react';

interface Attempt {
  /** Runs the task unless one is running: a double tap beats any disabled button. */
  run: (task: () => Promise<unknown>) => void;
  busy: boolean;
  error: unknown;
}

/** Used instead of a mutation, whose cache would keep the PIN among its variables. */
export function useAttempt(): Attempt {
  const running = useRef(false);
  const [state, setState] = useState<Omit<Attempt, 'run'>>({busy: false, error: null});

  function finish(error: unknown): void {
    running.current = false;
    setState({busy: false, error});
  }

  function run(task: () => Promise<unknown>): void {
    if (running.current) return;
    running.current = true;
    setState({busy: true, error: null});
    task().then(() => finish(null), finish);
  }

  return {run, ...state};
}
