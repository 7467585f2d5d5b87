import { Circle, Ellipse, G, Path } from 'react-native-svg';

type YuzuProps = { x?: number; y?: number; tilt?: number; scale?: number };

export function Yuzu({ x = 0, y = 0, tilt = 0, scale = 1 }: YuzuProps) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${tilt}) scale(${scale})`}>
      <Ellipse rx={11} ry={10} fill="#f7c843" />
      <Path d="M-10.6 2.6a11 10 0 0 0 21.2 0 12 8 0 0 1-21.2 0Z" fill="#e8ad25" />
      <Ellipse cx={-4} cy={-4} rx={3} ry={1.9} fill="#fff0b3" transform="rotate(-30 -4 -4)" />
      <Circle cx={4} cy={-1} r={0.6} fill="#d99c18" />
      <Circle cx={6.4} cy={1.6} r={0.6} fill="#d99c18" />
      <Path d="M0-9.4c1-5 6-6.6 10-5.4-1 4.4-5.4 6.6-10 5.4Z" fill="#4f9d69" />
      <Circle cy={-9.2} r={1.3} fill="#3c7a51" />
    </G>
  );
}
