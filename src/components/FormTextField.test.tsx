import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { renderWithProviders } from '../../test/support/renderWithProviders';
import { FormTextField } from './FormTextField';

const MASK = [/\d/, /\d/, '-', /\d/];

function CodeForm({ schema }) {
  const { control } = useForm({
    defaultValues: { code: '' },
    mode: 'onChange',
    resolver: zodResolver(z.object({ code: schema })),
  });
  return (
    <FormTextField
      control={control}
      name="code"
      label="Code"
      mask={MASK}
      characterLimit={3}
    />
  );
}

function typeCode(schema, text) {
  renderWithProviders(<CodeForm schema={schema} />);
  fireEvent.changeText(screen.getByLabelText('Code'), text);
}

test('displays the masked form of the unmasked value', async () => {
  typeCode(z.string(), '1 2 3');

  expect(await screen.findByDisplayValue('12-3')).toBeOnTheScreen();
  expect(screen.getByText('3/3')).toBeOnTheScreen();
});

test('translates the message of a validation issue', async () => {
  typeCode(z.string().min(3, 'too_short'), '1');

  expect(await screen.findByRole('alert')).toHaveTextContent(/too short/);
});

test("replaces zod's built-in message", async () => {
  typeCode(z.string().min(3), '1');

  expect(await screen.findByText('Check this value.')).toBeOnTheScreen();
});
