import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '../../../brand/colors';
import { useColors } from '../../contexts/ColorsContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the label. Glyphs are not mirrored in RTL. */
export function Icon({ name, size = 20, color = 'primaryText' }: IconProps) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
