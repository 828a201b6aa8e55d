import { getShortTypeName } from './getShortTypeName';

test.each([
  ['Family card (KK)', 'KK', 'Family card'],
  ['KTP Elektronik (KTP-el)', 'KTP', 'KTP Elektronik'],
  ['Kartu Keluarga (WNA)', 'KK', 'Kartu Keluarga (WNA)'],
])('shows “%s” with code %s as “%s”', (name, code, expectedName) => {
  expect(getShortTypeName({ id: name }, code)).toBe(expectedName);
});
