import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { BRAND_COLORS } from '../../theme';

const STROKE = { fill: 'none', strokeWidth: 9, strokeLinecap: 'round', strokeLinejoin: 'round' };

export function Logo({ size = 72 }) {
  return (
    <View accessible role="img" aria-label="Midrail logo" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={BRAND_COLORS.navy} />
        <Path d="M28 75V28H72V75" stroke={BRAND_COLORS.rail} {...STROKE} />
        <Path d="M17 53H83" stroke={BRAND_COLORS.midrail} {...STROKE} />
      </Svg>
    </View>
  );
}
