import type { IoniconsIconName } from '@react-native-vector-icons/ionicons';

export type IconName = IoniconsIconName;

export interface IconViewProps {
  name: IconName;
  size: number;
  color: string;
}
