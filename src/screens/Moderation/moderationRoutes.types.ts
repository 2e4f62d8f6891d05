import type { FlagTarget } from '@kapsel/domain/flags';
import type { Inspectorate } from '@kapsel/domain/inspectorates';
import type { Machine } from '@kapsel/domain/machines';
import type { Suggestion } from '@kapsel/domain/moderation';
import type { Product } from '@kapsel/domain/products';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RootScreenProps } from '../../navigation/routes.types';

export type ModerationParamList = {
  Queue: undefined;
  Case: { target: FlagTarget };
  HiddenContent: undefined;
  Suggestion: { suggestion: Suggestion };
  Registry: undefined;
  AddProduct: { searchText: string };
  EditProduct: { product: Product };
  InspectorateList: undefined;
  EditInspectorate: { inspectorate: Inspectorate };
  MachineSearch: undefined;
  EditMachine: { machine: Machine };
  Accounts: undefined;
  Account: { userId: string };
  ActionLog: undefined;
};

export type ModerationScreenProps<Route extends keyof ModerationParamList> =
  CompositeScreenProps<
    NativeStackScreenProps<ModerationParamList, Route>,
    RootScreenProps<'Moderation'>
  >;

export type ModerationNavigation = ModerationScreenProps<'Queue'>['navigation'];
