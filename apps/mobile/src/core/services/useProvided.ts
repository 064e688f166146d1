import { useContext, type Context } from 'react';

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (!value) throw new Error('A component was rendered outside a provider that it needs');
  return value;
}
