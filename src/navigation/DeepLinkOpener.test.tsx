import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithProviders } from '../../test/support/renderWithProviders';
import { DeepLinkOpener } from './DeepLinkOpener';
import { RootStack } from './RootStack';

function RouteNames({ navigation }) {
  const routeNames = navigation.getState().routes.map(({ name }) => name);
  return <Text>{routeNames.join(' > ')}</Text>;
}

function buildStack(target) {
  return (
    <>
      <RootStack.Navigator>
        <RootStack.Screen name="Tabs" component={RouteNames} />
        {['PackageDetail', 'Conversation'].map(name => (
          <RootStack.Screen
            key={name}
            name={name}
            getId={({ params }) => params.packageId}
            component={RouteNames}
          />
        ))}
      </RootStack.Navigator>
      <DeepLinkOpener link={{ target, packageId: 'a1' }} onOpened={jest.fn()} />
    </>
  );
}

test.each([
  ['package', 'messages', 'Tabs > PackageDetail'],
  ['messages', 'package', 'Tabs > Conversation'],
])(
  'a %s link returns to its screen below the screen of a %s link',
  async (target, otherTarget, expectedRoutes) => {
    renderWithProviders(buildStack(target));
    screen.rerender(buildStack(otherTarget));

    screen.rerender(buildStack(target));

    expect(await screen.findByText(expectedRoutes)).toBeOnTheScreen();
  },
);
