import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useAppearance } from '../../../components/appearance';
import { STAGE } from './stage';

const DAY = { sky: '#fdf3dc', horizon: '#e3f3ea', orb: '#fbe2a0', far: '#cfe8da', near: '#bcdfcc' };
const NIGHT = {
  sky: '#101a20',
  horizon: '#152823',
  orb: '#efe6c4',
  far: '#19322b',
  near: '#1e3d33',
};

export function Backdrop() {
  const { sky, horizon, orb, far, near } = useAppearance().dark ? NIGHT : DAY;
  const skyId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={sky} />
          <Stop offset={1} stopColor={horizon} />
        </LinearGradient>
      </Defs>
      <Rect {...STAGE} fill={`url(#${skyId})`} />
      <Circle cx={300} cy={42} r={17} fill={orb} />
      <Path d="M0 118q45-44 104-12t130-4 116 2v96H0Z" fill={far} />
      <Path d="M0 160q70-26 175-6t175-8v54H0Z" fill={near} />
    </G>
  );
}
