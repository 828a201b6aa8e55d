import { createContext, useContext } from 'react';

export const StartApplicationContext = createContext(null);

/**
 * `startApplication` opens the wizard, or a sheet when the type has an open application or a draft.
 * @returns {{
 *   startApplication: (request: { typeId: string, reason?: string, formData?: object }) => void,
 *   resumeDraft: (applicationId: string) => void,
 * }}
 */
export function useStartApplication() {
  return useContext(StartApplicationContext);
}
