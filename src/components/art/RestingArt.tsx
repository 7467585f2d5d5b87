import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { Drawing } from './Drawing';
import { Miso } from './Miso';
import { misoColours } from './misoColours';
import { WovenBasket } from './WovenBasket';
import { Yuzu } from './Yuzu';

type RestingArtProps = { width: number };

export function RestingArt({ width }: RestingArtProps) {
  return (
    <Drawing width={width} height={width / 2} viewBox="0 0 300 150">
      <Ellipse cx={150} cy={134} rx={138} ry={9} fill="#7d8a86" opacity={0.16} />
      <G transform="translate(-42 24)">
        <SleepingMiso />
        <Yuzu x={116} y={29} tilt={-10} scale={1.05} />
      </G>
      <G transform="translate(212 62) scale(0.76)">
        <WovenBasket />
      </G>
      <Snores />
    </Drawing>
  );
}

function SleepingMiso() {
  return (
    <Miso eyes="calm">
      <Path
        d="M84 109c-30 0-30-62 14-70 22-4 42 0 58 12 7-3 15-5 24-5 16-1 34 3 47 8 11 4 15 12 15 23 0 15-7 24-21 26-10 2-20 6-34 6Z"
        fill={misoColours.fur}
      />
      <G fill="none" stroke={misoColours.shade} strokeLinecap="round">
        <Path d="M86 84c16-10 34 2 32 18" strokeWidth={2.4} />
        <Path d="M104 54l-5 5M113 56l-5 5M138 70l-4 5" strokeWidth={2} />
      </G>
      <Rect x={100} y={100} width={34} height={11} rx={5.5} fill={misoColours.tips} />
      <Rect x={168} y={101} width={38} height={10} rx={5} fill={misoColours.tips} />
    </Miso>
  );
}

function Snores() {
  return (
    <Path
      d="M176 46h9l-9 10h9M194 24h12l-12 14h12"
      fill="none"
      stroke="#8f9a9c"
      strokeWidth={2.2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
