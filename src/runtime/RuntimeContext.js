import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

export function useRuntime() {
  return useContext(RuntimeContext);
}

export function useAdapters() {
  return useRuntime().adapters;
}

/** @returns {import('../api/client').ApiClient} */
export function useApi() {
  return useRuntime().api;
}
