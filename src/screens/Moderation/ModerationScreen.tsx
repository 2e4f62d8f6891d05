import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { STACK_SCREEN_OPTIONS } from '../../navigation/RootStack';
import type { RootScreenProps } from '../../navigation/routes.types';
import { AccountScreen } from './accounts/AccountScreen';
import { AccountsScreen } from './accounts/AccountsScreen';
import { ActionLogScreen } from './ActionLogScreen';
import { AddProductScreen } from './editors/AddProductScreen';
import { EditInspectorateScreen } from './editors/EditInspectorateScreen';
import { EditMachineScreen } from './editors/EditMachineScreen';
import { EditProductScreen } from './editors/EditProductScreen';
import { InspectorateListScreen } from './editors/InspectorateListScreen';
import { MachineSearchScreen } from './editors/MachineSearchScreen';
import { RegistryScreen } from './editors/RegistryScreen';
import type { ModerationParamList } from './moderationRoutes.types';
import { CaseScreen } from './queue/CaseScreen';
import { HiddenContentScreen } from './queue/HiddenContentScreen';
import { QueueScreen } from './queue/QueueScreen';
import { SuggestionScreen } from './queue/SuggestionScreen';

const Stack = createNativeStackNavigator<ModerationParamList>();

/** Opens the queue, or only the editor of `route.params.machine`. */
export function ModerationScreen({ route }: RootScreenProps<'Moderation'>) {
  return (
    <Stack.Navigator
      initialRouteName={route.params ? 'EditMachine' : 'Queue'}
      screenOptions={STACK_SCREEN_OPTIONS}
    >
      <Stack.Screen name="Queue" component={QueueScreen} />
      <Stack.Screen name="Case" component={CaseScreen} />
      <Stack.Screen name="HiddenContent" component={HiddenContentScreen} />
      <Stack.Screen name="Suggestion" component={SuggestionScreen} />
      <Stack.Screen name="Registry" component={RegistryScreen} />
      <Stack.Screen name="AddProduct" component={AddProductScreen} />
      <Stack.Screen name="EditProduct" component={EditProductScreen} />
      <Stack.Screen
        name="InspectorateList"
        component={InspectorateListScreen}
      />
      <Stack.Screen
        name="EditInspectorate"
        component={EditInspectorateScreen}
      />
      <Stack.Screen name="MachineSearch" component={MachineSearchScreen} />
      <Stack.Screen
        name="EditMachine"
        component={EditMachineScreen}
        initialParams={route.params}
      />
      <Stack.Screen name="Accounts" component={AccountsScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="ActionLog" component={ActionLogScreen} />
    </Stack.Navigator>
  );
}
