import { Image } from 'expo-image';
import type { ImageViewProps } from './imageView.types';

export function PhoneImageView({ uri, ...imageProps }: ImageViewProps) {
  return (
    <Image
      {...imageProps}
      source={{ uri }}
      accessible
      // Photos are private, and access to one ends with the reservation.
      cachePolicy="memory"
    />
  );
}
