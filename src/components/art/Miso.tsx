import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { misoColours } from './misoColours';

const { tips, innerEar, cheek, ink } = misoColours;
const LINE = { fill: 'none', stroke: ink, strokeLinecap: 'round' } as const;

const EYES = {
  open: (
    <G>
      <Ellipse cx={194} cy={66} rx={3.2} ry={3.6} fill={ink} />
      <Circle cx={195.2} cy={64.7} r={1} fill="#ffffff" />
    </G>
  ),
  calm: <Path d="M188 65q6 5.5 12 0" {...LINE} strokeWidth={2.4} />,
  glad: <Path d="M188 68q6-6.5 12 0" {...LINE} strokeWidth={2.4} />,
};

export type Eyes = keyof typeof EYES;

type MisoProps = {
  eyes: Eyes;
  /** The body in its pose, which goes between the far ear and the face. */
  children: ReactNode;
};

export function Miso({ eyes, children }: MisoProps) {
  return (
    <G>
      <Ellipse cx={177} cy={45} rx={6} ry={7.5} fill={tips} transform="rotate(8 177 45)" />
      {children}
      <Path
        d="M217 50.7c3.6 1 7 2.1 10 3.3 11 4 15 12 15 23 0 15-7 24-21 26l-3 .4c-9-14-10-37-1-52.7Z"
        fill={tips}
      />
      <G transform="rotate(-24 159 52)">
        <Ellipse cx={159} cy={52} rx={8} ry={9.5} fill={tips} />
        <Ellipse cx={159.5} cy={53.3} rx={3.6} ry={5} fill={innerEar} />
      </G>
      <Ellipse cx={189} cy={82} rx={9} ry={5.5} fill={cheek} opacity={0.8} />
      {EYES[eyes]}
      <Ellipse cx={232} cy={66} rx={2.1} ry={3.4} fill={ink} transform="rotate(-28 232 66)" />
      <Path d="M236 77v7c-1 6-8 8-14 4.5" {...LINE} strokeWidth={2} />
    </G>
  );
}
