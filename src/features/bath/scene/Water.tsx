import { useId } from 'react';
import { ClipPath, Defs, Ellipse, G, Path } from 'react-native-svg';
import type { Depth } from '../depth';
import { FOAM } from './stage';

const AROUND_BODY = { cx: 160, rx: 66 };
const AROUND_CHIN = { cx: 176, rx: 76 };

type WaterProps = { depth: Depth };

export function Water({ depth }: WaterProps) {
  const foam = depth >= 3 ? AROUND_CHIN : AROUND_BODY;
  return (
    <G>
      <Ellipse cx={175} cy={130} rx={121} ry={22} fill="#8fdcc4" />
      <Ellipse {...foam} cy={132} ry={9} fill={FOAM} opacity={0.8} />
    </G>
  );
}

/** The water again, drawn in front of Miso: its curved edge stays still while Miso sinks. */
export function NearWater({ depth }: WaterProps) {
  const edgeId = useId();
  return (
    <G>
      <Defs>
        <ClipPath id={edgeId}>
          <Path d="M254 126h-4q-70 20-160 2v15h164Z" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${edgeId})`}>
        <Water depth={depth} />
      </G>
    </G>
  );
}
