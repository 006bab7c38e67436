import { type Context, useContext } from 'react';

/** Throws, naming `contextName`, if no ancestor provides `context`. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`the component has no ${contextName} ancestor`);
  }
  return value;
}
