import { screen } from '@testing-library/react-native';
import {
  renderTypeEditor,
  UPDATE_TYPE_ROUTE,
} from '../../../../testkit/administration';
import { buildField } from '../../../../testkit/draftFactories';
import { buildDocumentType } from '../../../../testkit/factories';
import { buildProblem } from '../../../../testkit/fakeServer';
import {
  fillInput,
  pressButton,
  pressControl,
} from '../../../../testkit/interactions';

const occupation = buildField();
const religion = buildField({ key: 'religion', label: 'Religion' });
const maritalStatus = buildField({
  key: 'maritalStatus',
  label: 'Marital status',
  type: 'select',
  protected: true,
  options: ['single', 'married'].map(value => ({
    value,
    label: { id: value },
  })),
});

function renderFields(formFields, routes) {
  return renderTypeEditor({
    documentType: buildDocumentType({ formFields }),
    section: 'Form',
    routes,
  });
}

async function startNewField(typeLabel) {
  await pressButton('Add a field');
  await fillInput('Label in Indonesian', 'Agama');
  await pressControl('radio', typeLabel);
}

test.each([
  ['Text', 'text'],
  ['Number', 'number'],
  ['Date', 'date'],
])('adds a %s field with an empty key', async (typeLabel, type) => {
  const { saveType } = await renderFields([]);
  await startNewField(typeLabel);
  await pressButton('Done');
  expect((await saveType()).formFields).toEqual([
    {
      key: '',
      label: { id: 'Agama', en: '' },
      type,
      required: true,
      options: [],
      reasons: [],
    },
  ]);
});

test('lets a date field allow future dates', async () => {
  const { saveType } = await renderFields([]);
  await startNewField('Date');
  await pressControl('checkbox', /Allow future dates/);
  await pressButton('Done');
  expect((await saveType()).formFields[0].allowsFutureDate).toBe(true);
});

test('adds a select field with its options in the chosen order', async () => {
  const { saveType } = await renderFields([]);
  await startNewField('Choice');
  await fillInput('Option 1 in Indonesian', 'Islam');
  await pressButton('Add an option');
  await fillInput('Option 2 in Indonesian', 'Hindu');
  await pressButton('Move Option 2 up');
  await pressButton('Done');
  expect((await saveType()).formFields[0].options).toEqual([
    { value: '', label: { id: 'Hindu', en: '' } },
    { value: '', label: { id: 'Islam', en: '' } },
  ]);
});

test('refuses a select field whose option is blank', async () => {
  await renderFields([]);
  await startNewField('Choice');
  await pressButton('Done');
  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('ignores a refused option once the field is no longer a select', async () => {
  await renderFields([]);
  await startNewField('Choice');
  await pressButton('Done');
  await pressControl('radio', 'Text');
  await pressButton('Done');
  expect(
    await screen.findByRole('button', { name: /Agama/ }),
  ).toBeOnTheScreen();
});

test('keeps the key of a relabelled field', async () => {
  const { saveType } = await renderFields([occupation]);
  await pressButton(/Occupation/);
  await fillInput('Label in Indonesian', 'Profesi');
  await pressButton('Done');
  expect((await saveType()).formFields).toMatchObject([
    { key: 'occupation', label: { id: 'Profesi' } },
  ]);
});

test('removes a field after confirmation', async () => {
  const { saveType } = await renderFields([occupation, religion]);
  await pressButton(/Occupation/);
  await pressButton('Remove field');
  await pressButton('Remove');
  expect((await saveType()).formFields).toEqual([religion]);
});

test('saves reordered fields', async () => {
  const { saveType } = await renderFields([occupation, religion]);
  await pressButton('Reorder');
  await pressButton('Move Occupation down');
  expect((await saveType()).formFields).toEqual([religion, occupation]);
});

test('disables adding a field at the limit of 30', async () => {
  await renderFields(
    Array.from({ length: 30 }, (_, index) =>
      buildField({ key: `field${index}`, label: `Field ${index}` }),
    ),
  );
  expect(screen.getByLabelText('Add a field')).toBeDisabled();
});

test.each([
  ['button', 'Remove field'],
  ['button', 'Remove Option 1'],
  ['radio', 'Text'],
  ['checkbox', 'Required'],
])('a protected field has no %s named %s', async (role, name) => {
  await renderFields([maritalStatus]);
  await pressButton(/Protected/);
  await screen.findByText('Protected field.');
  expect(screen.queryByRole(role, { name })).toBeNull();
});

describe('after the server refuses the second field', () => {
  const ROW_ERROR = /A label in “Religion” is used twice/;

  beforeEach(async () => {
    await renderFields([occupation, religion], {
      [UPDATE_TYPE_ROUTE]: buildProblem(422, 'validation_failed', {
        fields: { 'formFields.1.label.id': 'duplicate' },
      }),
    });
    await pressButton('Save');
    await screen.findByText(ROW_ERROR);
  });

  test('the error follows its row through a reorder', async () => {
    await pressButton('Reorder');
    await pressButton('Move Religion up');
    expect(screen.getByText(ROW_ERROR)).toBeOnTheScreen();
  });

  test('the error appears beside the input', async () => {
    await pressButton(/Religion/);
    expect(
      await screen.findByHintText('This label is used twice. Choose another.'),
    ).toHaveDisplayValue('Religion');
  });

  test('editing the row clears the error', async () => {
    await pressButton(/Religion/);
    await fillInput('Label in Indonesian', 'Agama');
    await pressButton('Done');
    await screen.findByRole('button', { name: /Agama/ });
    expect(screen.queryByText(/is used twice/)).toBeNull();
  });
});
