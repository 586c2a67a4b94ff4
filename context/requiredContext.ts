import {createContext, useContext} from 'react';

/** A context with no default, and the hook that reads it. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  const useValue = () => {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${name} is used outside its provider`);
    }
    return value;
  };
  return [Context, useValue] as const;
}
