import { Image } from 'react-native';
import type { ImageViewProps } from '../../../src/device/imageView/imageView.types';

export function PreviewImageView(props: ImageViewProps) {
  return (
    <Image
      source={{ uri: props.uri }}
      accessibilityLabel={props.accessibilityLabel}
      resizeMode={props.contentFit}
      style={props.style}
    />
  );
}
