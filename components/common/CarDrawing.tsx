import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors } from '@/design-system';

const WHEEL_POSITIONS = [92, 208];

/** A car on a road, scaled to fit its parent. */
export function CarDrawing() {
  const { onAccent, primaryStart } = useColors();
  return (
    <Svg viewBox="0 0 280 88" width="100%" height="100%" preserveAspectRatio="xMidYMax meet">
      <Path
        d="M8 30H40M0 44H30M14 58H34M20 85H272"
        stroke={onAccent}
        strokeOpacity={0.55}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M50 60V43Q50 36 55 31L73 11Q78 5 88 4H156Q167 4 175 10L202 31L236 37Q252 40 252 54V61Q252 69 244 69H58Q50 69 50 60Z"
        fill={onAccent}
      />
      <G fill={primaryStart}>
        <Path d="M72 31L84 16Q87 13 92 13H124V31ZM131 13H155Q163 13 169 18L186 31H131Z" />
        <Path d="M237 43Q246 45 247 51H239Q234 51 234 46Q234 43 237 43ZM134 39H146V42H134Z" />
        {WHEEL_POSITIONS.map((x) => (
          <G key={x}>
            <Circle cx={x} cy={67} r={16} />
            <Circle cx={x} cy={67} r={7} fill={onAccent} />
          </G>
        ))}
      </G>
    </Svg>
  );
}
