import type { ImageStyle, StyleProp } from 'react-native';

export interface ImageViewProps {
  uri: string;
  accessibilityLabel: string;
  contentFit: 'cover' | 'contain';
  style?: StyleProp<ImageStyle>;
}
