import { createContext, useContext } from 'react';

export const WizardDraftContext = createContext(null);

export function useWizardDraft() {
  return useContext(WizardDraftContext);
}
