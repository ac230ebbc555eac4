import { createContext, useContext, type Context } from "react";

/** Returns a context without a default value, and a hook that throws when no provider is mounted. */
export function createRequiredContext<Value>(contextName: string): [Context<Value | null>, () => Value] {
  const RequiredContext = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = useContext(RequiredContext);
    if (value === null) throw new Error(`${contextName} has no provider above this component`);
    return value;
  }
  return [RequiredContext, useRequiredContext];
}
