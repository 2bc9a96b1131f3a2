import { useDeferredValue, useState, type Dispatch, type SetStateAction } from 'react';

/** State that takes long to draw: the tap that changes it shows first, and the change follows. */
export function useDeferredState<State>(
  initial: State | (() => State)
): [State, Dispatch<SetStateAction<State>>] {
  const [state, setState] = useState(initial);
  return [useDeferredValue(state), setState];
}
