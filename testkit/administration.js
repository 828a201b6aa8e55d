import { screen } from '@testing-library/react-native';
import {
  administrator,
  buildOfficeStatus,
  buildStaffMember,
} from './adminFactories';
import { buildDocumentType, buildStaffProfile } from './factories';
import { pressButton, pressControl } from './interactions';
import { renderApp } from './renderApp';

export const UPDATE_TYPE_ROUTE = 'PUT /document-types/type-ktp';

/** Renders the app for `administrator`, in an office that has one officer and no refund due. */
export function renderAsAdministrator({ routes, ...options } = {}) {
  return renderApp({
    profile: buildStaffProfile(administrator),
    route: ['Tabs', { screen: 'Settings' }],
    routes: {
      'GET /office/status': buildOfficeStatus(),
      'GET /staff': { items: [buildStaffMember(), administrator] },
      'GET /refunds': { items: [] },
      ...routes,
    },
    ...options,
  });
}

/** Opens the editor of `documentType`, or of a new type when `isNew`. The fake server stores what it is sent. */
export async function renderTypeEditor({
  documentType = buildDocumentType(),
  isNew,
  section,
  routes,
} = {}) {
  const app = await renderAsAdministrator({
    route: ['DocumentTypes'],
    routes: {
      'GET /document-types': { items: [documentType] },
      'POST /document-types': ({ body }) => ({
        ...body,
        id: 'type-new',
        revision: 1,
      }),
      [UPDATE_TYPE_ROUTE]: ({ body }) => ({
        ...body,
        id: documentType.id,
        revision: body.expectedRevision + 1,
      }),
      ...routes,
    },
  });
  await pressButton(isNew ? 'New document type' : /Identity card/);
  if (section) await pressControl('tab', section);

  async function saveType() {
    await pressButton('Save');
    await screen.findByText('Document type saved');
    return app.server
      .getRequests(isNew ? 'POST /document-types' : UPDATE_TYPE_ROUTE)
      .at(-1).body;
  }
  return { ...app, saveType };
}
