import { screen } from '@testing-library/react-native';
import { renderTypeEditor } from '../../../../testkit/administration';
import { buildDocumentType } from '../../../../testkit/factories';
import {
  fillInput,
  pressButton,
  pressControl,
} from '../../../../testkit/interactions';

const section = 'Attachments';

test('adds an attachment for one reason', async () => {
  const { saveType } = await renderTypeEditor({ section });
  await pressButton('Add an attachment');
  await fillInput('Label in Indonesian', 'KTP rusak');
  await pressControl('checkbox', 'Damaged');
  await pressButton('Done');
  expect((await saveType()).requiredAttachments.at(-1)).toEqual({
    kind: '',
    label: { id: 'KTP rusak', en: '' },
    reasons: ['damaged'],
  });
});

test('keeps the position of an edited attachment', async () => {
  const { saveType } = await renderTypeEditor({ section });
  await pressButton(/Family card/);
  await fillInput('Tip in Indonesian', 'Satu lembar utuh.');
  await pressButton('Done');
  expect((await saveType()).requiredAttachments[0]).toMatchObject({
    kind: 'familyCard',
    hint: { id: 'Satu lembar utuh.' },
  });
});

test('moves an attachment that is no longer required to the optional list', async () => {
  const { saveType } = await renderTypeEditor({ section });
  await pressButton(/Family card/);
  await pressControl('checkbox', 'Required');
  await pressButton('Done');
  expect(await saveType()).toMatchObject({
    requiredAttachments: [{ kind: 'policeReport' }],
    optionalAttachments: [{ kind: 'familyCard' }],
  });
});

test('removes an attachment after confirmation', async () => {
  const { saveType } = await renderTypeEditor({ section });
  await pressButton(/Police loss report/);
  await pressButton('Remove attachment');
  await pressButton('Remove');
  expect((await saveType()).requiredAttachments).toMatchObject([
    { kind: 'familyCard' },
  ]);
});

test('asks before leaving with a typed label', async () => {
  await renderTypeEditor({ section });
  await pressButton('Add an attachment');
  await fillInput('Label in Indonesian', 'KTP rusak');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('counts both lists towards the limit of 10 attachments', async () => {
  const optionalAttachments = [...'abcdefgh'].map(kind => ({
    kind,
    label: { id: kind },
    reasons: [],
  }));
  await renderTypeEditor({
    section,
    documentType: buildDocumentType({ optionalAttachments }),
  });
  expect(
    screen.getByRole('button', { name: 'Add an attachment' }),
  ).toBeDisabled();
  expect(screen.getByText(/The limit is 10/)).toBeOnTheScreen();
});
