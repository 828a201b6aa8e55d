import { act } from '@testing-library/react-native';
import { attachFile } from '../src/features/attachments/utils/uploadThunks';
import { buildDraft } from './draftFactories';
import { buildPickedPhoto } from './fakeFileAdapters';
import { renderApp } from './renderApp';

export const CREATE_ATTACHMENT_ROUTE =
  'POST /applications/application-1/attachments';
export const FAMILY_CARD_SLOT = {
  applicationId: 'application-1',
  kind: 'familyCard',
};

/** Renders the app for a resident whose draft `application-1` accepts uploads. */
export async function renderAppWithDraft({ routes, ...options } = {}) {
  let attachmentCount = 0;
  const app = await renderApp({
    routes: {
      'GET /applications/application-1': buildDraft({ attachments: [] }),
      [CREATE_ATTACHMENT_ROUTE]: () => {
        attachmentCount += 1;
        return {
          id: `attachment-${attachmentCount}`,
          uploadUrl: `/upload-${attachmentCount}`,
        };
      },
      ...routes,
    },
    ...options,
  });
  const dispatch = action =>
    act(async () => app.runtime.store.dispatch(action));
  return {
    ...app,
    fileStore: app.adapters.fileStore,
    dispatch,
    attachPhoto: (slot = FAMILY_CARD_SLOT) =>
      dispatch(attachFile(slot, buildPickedPhoto())),
  };
}
