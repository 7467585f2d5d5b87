import { Ellipse, G, Path } from 'react-native-svg';

export function Tub() {
  return (
    <G>
      <Path d="M41 128l9 62c8 28 242 28 250 0l9-62Z" fill="#d9ad74" />
      <Path
        d="M72 144l5 58M112 152l3 56M154 156l1 54M196 156l-1 54M238 152l-3 56M278 144l-5 58"
        stroke="#c4965b"
        strokeWidth={1.6}
      />
      <Path d="M45 156c16 32 244 32 260 0l-1.2 8c-16 32-241.6 32-257.6 0Z" fill="#8c6a45" />
      <Ellipse cx={175} cy={128} rx={135} ry={31} fill="#efcd9a" />
      <Ellipse cx={175} cy={127} rx={124} ry={25} fill="#c4965b" />
    </G>
  );
}
