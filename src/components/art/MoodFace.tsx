import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { Level } from '../../types/checkIn';
import { Drawing } from './Drawing';
import { misoColours } from './misoColours';

const { ink } = misoColours;
const OPEN_EYES = <Path d="M17 19v2.5M31 19v2.5" strokeWidth={3.2} />;

const FACES: Record<Level, { colour: string; eyes: ReactNode; mouth: ReactNode }> = {
  1: {
    colour: '#b9c6dc',
    eyes: <Path d="M13 20q3.5 3 7 0M28 20q3.5 3 7 0" />,
    mouth: <Path d="M16 33q8-7 16 0" />,
  },
  2: { colour: '#bcd6d8', eyes: OPEN_EYES, mouth: <Path d="M17 32q7-3 14 0" /> },
  3: { colour: '#d5e2bc', eyes: OPEN_EYES, mouth: <Path d="M17 31h14" /> },
  4: { colour: '#efdf94', eyes: OPEN_EYES, mouth: <Path d="M16 29q8 6 16 0" /> },
  5: {
    colour: '#f7c843',
    eyes: <Path d="M13 21q3.5-5 7 0M28 21q3.5-5 7 0" />,
    mouth: <Path d="M15 28q9 12 18 0Z" fill={ink} />,
  },
};

type MoodFaceProps = { mood: Level; size: number };

export function MoodFace({ mood, size }: MoodFaceProps) {
  const { colour, eyes, mouth } = FACES[mood];
  return (
    <Drawing width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={22} fill={colour} />
      <G fill="none" stroke={ink} strokeWidth={2.2} strokeLinecap="round" strokeLinejoin="round">
        {eyes}
        {mouth}
      </G>
    </Drawing>
  );
}
