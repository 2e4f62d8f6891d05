import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootParamList } from './routes.types';

export const RootStack = createNativeStackNavigator<RootParamList>();

/** Every screen draws its own header. */
export const STACK_SCREEN_OPTIONS = { headerShown: false };
