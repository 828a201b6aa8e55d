import { render, screen } from '@testing-library/react-native';
import '../../i18n';
import { SelectField } from './SelectField';

test('keeps its control visible to a screen reader', () => {
  render(<SelectField label="District" options={[]} onChange={jest.fn()} />);

  expect(screen.getByLabelText('District')).toBeVisible();
});
