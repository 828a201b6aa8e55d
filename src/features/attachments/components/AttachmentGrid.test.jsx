import { screen } from '@testing-library/react-native';
import { buildDraft } from '../../../../testkit/draftFactories';
import { buildAttachment } from '../../../../testkit/factories';
import { renderWizardStep } from '../../../../testkit/renderWizard';

test('opens the viewer at the pressed thumbnail', async () => {
  const attachments = [
    buildAttachment(),
    buildAttachment({ id: 'attachment-2', kind: 'policeReport' }),
  ];
  const { pressButton } = await renderWizardStep(
    'Summary',
    buildDraft({ reason: 'lost', attachments }),
  );

  await pressButton('View Police loss report');

  expect(await screen.findByText('2 of 2 · 412 KB')).toBeOnTheScreen();
});
