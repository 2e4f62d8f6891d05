import type { ContainerClass } from '@kapsel/domain/containers';
import { View } from 'react-native';
import can050 from '../../assets/images/container-can.svg';
import glass100 from '../../assets/images/container-glass.svg';
import plastic050 from '../../assets/images/container-plastic.svg';

const ASPECT_RATIO = 40 / 100;
const CONTAINER_IMAGES = { plastic050, can050, glass100 };

interface ContainerIconProps {
  containerClass: ContainerClass;
  height?: number;
}

export function ContainerIcon({
  containerClass,
  height = 36,
}: ContainerIconProps) {
  const Svg = CONTAINER_IMAGES[containerClass];

  return (
    <View aria-hidden>
      <Svg width={height * ASPECT_RATIO} height={height} />
    </View>
  );
}
