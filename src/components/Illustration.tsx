import { View } from 'react-native';
import camera from '../../assets/images/illustrations/camera.svg';
import emptyBag from '../../assets/images/illustrations/empty-bag.svg';
import error from '../../assets/images/illustrations/error.svg';
import handover from '../../assets/images/illustrations/handover.svg';
import inbox from '../../assets/images/illustrations/inbox.svg';
import machine from '../../assets/images/illustrations/machine.svg';
import mapSearch from '../../assets/images/illustrations/map-search.svg';
import offline from '../../assets/images/illustrations/offline.svg';
import report from '../../assets/images/illustrations/report.svg';
import route from '../../assets/images/illustrations/route.svg';
import success from '../../assets/images/illustrations/success.svg';
import { useTheme } from '../libs/theme';

const ASPECT_RATIO = 200 / 160;

const ILLUSTRATIONS = {
  camera,
  emptyBag,
  error,
  handover,
  inbox,
  machine,
  mapSearch,
  offline,
  report,
  route,
  success,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

export function Illustration({ name, width = 200 }: IllustrationProps) {
  const { colors } = useTheme();
  const Svg = ILLUSTRATIONS[name];

  // Each file fills its background disc with currentColor.
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={width / ASPECT_RATIO}
        color={colors.accentTint}
      />
    </View>
  );
}
