import { act, screen } from '@testing-library/react-native';
import { buildWizardParams } from '../src/features/apply/utils/wizardSteps';
import { createDraftBackend, DRAFT_ID } from './fakeDraftBackend';
import { advanceTime, renderApp } from './renderApp';
import { sendSocketMessage } from './socketMessages';

// Longer than the sync's debounce delay and the query persister's throttle.
const SAVE_DELAY_MS = 2000;

/** Renders the app on a createDraftBackend. Other options go to renderApp. */
export async function renderWithDraftBackend({
  application,
  documentType,
  routes,
  ...options
} = {}) {
  const backend = createDraftBackend(application, documentType);
  const app = await renderApp({
    routes: { ...backend.routes, ...routes },
    adapters: backend.adapters,
    ...options,
  });
  const openRoute = (...route) =>
    act(async () => app.navigation.navigate(...route));
  return { ...app, backend, openRoute };
}

export async function renderWizardStep(step, application, options) {
  const app = await renderWithDraftBackend({
    application,
    route: ['Wizard', buildWizardParams(DRAFT_ID, step)],
    ...options,
  });
  await screen.findByText(/Step \d of 4/);
  return app;
}

export function waitForAutosave() {
  return advanceTime(SAVE_DELAY_MS);
}

/** Stores `application`, or deletes the draft when it is undefined, and reports that over the WebSocket. */
export function changeOnAnotherDevice({ adapters, backend }, application) {
  backend.application = application;
  return sendSocketMessage(adapters, { applicationId: DRAFT_ID });
}
