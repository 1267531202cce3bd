import { useContext, type Context } from 'react';

/** Reads `context`, and throws if the component is rendered outside `providerName`. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`component is rendered outside ${providerName}`);
  }
  return value;
}
