import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

const CANE = { fill: 'none', stroke: '#b98a52', strokeLinecap: 'round' } as const;

type WovenBasketProps = {
  /** What lies in it, between the handle and the front. */
  children?: ReactNode;
};

export function WovenBasket({ children }: WovenBasketProps) {
  return (
    <G>
      <Path d="M14 52c0-56 72-56 72 0" {...CANE} strokeWidth={6} />
      {children}
      <Path d="M8 54h84l-8 34q-2 8-10 8H26q-8 0-10-8Z" fill="#d9ad74" />
      <Path d="M13 70h74M16 83h68M30 58l3 37M50 58v37M70 58l-3 37" {...CANE} strokeWidth={2} />
      <Rect x={3} y={49} width={94} height={11} rx={5.5} fill="#efcd9a" />
    </G>
  );
}
