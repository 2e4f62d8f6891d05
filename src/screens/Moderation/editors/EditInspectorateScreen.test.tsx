import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import { callFunction } from '../../../services/callable.service';
import { EditInspectorateScreen } from './EditInspectorateScreen';

jest.mock('../../../services/callable.service');

const Stack = createNativeStackNavigator();

function renderEditor(emailVerified) {
  const inspectorate = {
    id: 14,
    voivodeship: 'mazowieckie',
    name: 'WIOŚ w Warszawie',
    email: 'wios@example.com',
    website: 'https://example.com',
    emailVerified,
  };
  return renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="EditInspectorate"
        component={EditInspectorateScreen}
        initialParams={{ inspectorate }}
      />
    </Stack.Navigator>,
    { language: 'en' },
  );
}

test('editing the address withdraws its confirmation', () => {
  renderEditor(true);
  expect(screen.getByRole('switch')).toBeChecked();

  fireEvent.changeText(
    screen.getByLabelText('E-mail address'),
    'new@example.com',
  );

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('opens the website as typed, before it is saved', async () => {
  const { device } = renderEditor(false);
  fireEvent.changeText(screen.getByLabelText('Website'), 'https://example.org');

  await userEvent.press(
    screen.getByRole('button', { name: "Open the office's site" }),
  );

  expect(device.links.openUrl).toHaveBeenCalledWith('https://example.org');
});

test('saving sends the confirmation', async () => {
  jest.mocked(callFunction).mockReturnValue(new Promise(() => {}));
  renderEditor(false);

  fireEvent(screen.getByRole('switch'), 'valueChange', true);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(jest.mocked(callFunction).mock.lastCall[2]).toMatchObject({
    operation: 'saveInspectorate',
    input: { inspectorateId: 14, form: { emailVerified: true } },
  });
});
