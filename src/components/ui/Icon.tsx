import Ionicons from '@expo/vector-icons/Ionicons';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../../brand/colors';
import { useColors } from '../../contexts/ColorsContext';

export type IconName = keyof typeof Ionicons.glyphMap | 'stroller';

// Ionicons has no stroller, and its accessibility glyph would promise wheelchair access.
const STROLLER_PATH =
  'M11 3a7 7 0 0 0-7 7h7zM4 10a6 6 0 0 0 6 6h1a6 6 0 0 0 6-6zM17 10l1.5-5H21M9.5 19.5a1.75 1.75 0 1 0 0 .01zM15.5 19.5a1.75 1.75 0 1 0 0 .01z';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the label. Glyphs are not mirrored in RTL. */
export function Icon({ name, size = 20, color = 'primaryText' }: IconProps) {
  const colors = useColors();
  if (name === 'stroller') {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={STROLLER_PATH}
          fill="none"
          stroke={colors[color]}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  }
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
