import { buildProfile } from './factories';
import { fillInputs } from './interactions';
import { renderApp } from './renderApp';

export const NIK_LABEL = 'National ID number (NIK)';

/** Renders the app for a resident who has signed in and saved no profile. */
export function renderProfileSetup({
  identifier = '+6281200000001',
  routes,
  adapters,
} = {}) {
  const { uid, role, language, createdAt } = buildProfile();
  return renderApp({
    profile: {
      uid,
      role,
      language,
      createdAt,
      identifier,
      fullName: '',
      profileComplete: false,
    },
    adapters,
    routes: { 'PUT /me': buildProfile(), ...routes },
  });
}

export function fillIdentityStep(overridesByLabel) {
  return fillInputs({
    'Full name': 'Siti Rahma',
    [NIK_LABEL]: '3404075203909001',
    'Family card number': '3404070101159001',
    'Date of birth': '1990-03-12',
    ...overridesByLabel,
  });
}
