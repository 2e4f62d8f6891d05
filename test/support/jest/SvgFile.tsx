import { View, type ViewProps } from 'react-native';

/** Stands for the component that Metro generates from an imported .svg file. */
export default function SvgFile(props: ViewProps) {
  return <View {...props} />;
}
