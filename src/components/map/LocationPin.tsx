import Svg, { Circle, Path } from 'react-native-svg';
import { palettes, useTheme } from '../../libs/theme';

const WIDTH = 36;
const HEIGHT = 46;
const DROP_PATH =
  'M18 45C18 45 2.5 28.2 2.5 17.5a15.5 15.5 0 0 1 31 0C33.5 28.2 18 45 18 45Z';

/** The tip of the drop is the middle of its bottom edge. */
export function LocationPin() {
  const { colors } = useTheme();
  const outlineColor = palettes.light.background;

  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Path
        d={DROP_PATH}
        fill={colors.accent}
        stroke={outlineColor}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Circle
        cx={18}
        cy={17.5}
        r={5}
        fill="none"
        stroke={outlineColor}
        strokeWidth={3}
      />
    </Svg>
  );
}
