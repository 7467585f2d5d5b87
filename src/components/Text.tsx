import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typefaces } from '../config/fonts';
import type { Colour } from '../theme';
import { useColours } from './appearance';

export const typeScale = StyleSheet.create({
  title: { fontFamily: typefaces.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: typefaces.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  button: { fontFamily: typefaces.semibold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: typefaces.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: typefaces.medium, fontSize: 15, lineHeight: 21 },
  chip: { fontFamily: typefaces.semibold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: typefaces.medium, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: typefaces.bold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: typefaces.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
  wordmark: { fontFamily: typefaces.wordmark, fontSize: 26, lineHeight: 34, letterSpacing: -0.5 },
});

type Variant = keyof typeof typeScale;

const SOFT: Variant[] = ['body', 'detail', 'label'];
const HEADINGS: Variant[] = ['title', 'heading'];

type Props = TextProps & {
  variant?: Variant;
  colour?: Colour;
  centred?: boolean;
  children: ReactNode;
};

export function Text({ variant = 'body', colour, centred, style, ...rest }: Props) {
  const color = useColours()[colour ?? (SOFT.includes(variant) ? 'soft' : 'text')];
  const isHeading = HEADINGS.includes(variant);
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      // Headings start large, so like the phone's own they grow less than body text does.
      maxFontSizeMultiplier={isHeading ? 2.2 : undefined}
      style={[
        typeScale[variant],
        { color, textAlign: centred ? 'center' : 'left' },
        styles.wrapping,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  wrapping: { flexShrink: 1 },
});
