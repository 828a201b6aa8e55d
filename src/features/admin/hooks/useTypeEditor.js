import { createContext, useContext } from 'react';

export const TypeEditorContext = createContext(null);

/** @returns {ReturnType<typeof import('./useTypeForm').useTypeForm>} The unsaved type that the editor's screens share. */
export function useTypeEditor() {
  return useContext(TypeEditorContext);
}
