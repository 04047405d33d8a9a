import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import {
  Text as NativeText,
  useWindowDimensions,
  type TextProps as NativeTextProps,
} from 'react-native';

// Display sizes scale less than body text, as in the system's own type scale.
const VARIANTS = {
  amount: {
    className: 'font-extrabold text-amount',
    lineHeightClass: 'leading-amount',
    maxScale: 1.15,
  },
  title: {
    className: 'font-extrabold text-title',
    lineHeightClass: 'leading-title',
    maxScale: 1.4,
  },
  digit: { className: 'font-bold text-title', lineHeightClass: 'leading-title', maxScale: 1.4 },
  heading: {
    className: 'font-bold text-heading',
    lineHeightClass: 'leading-heading',
    maxScale: 1.8,
  },
  body: { className: 'font-medium text-body', lineHeightClass: 'leading-body', maxScale: 2 },
  bodyBold: { className: 'font-bold text-body', lineHeightClass: 'leading-body', maxScale: 2 },
  small: { className: 'font-medium text-small', lineHeightClass: 'leading-small', maxScale: 2 },
  smallBold: { className: 'font-bold text-small', lineHeightClass: 'leading-small', maxScale: 2 },
  caption: {
    className: 'font-medium text-caption',
    lineHeightClass: 'leading-caption',
    maxScale: 2,
  },
  captionBold: {
    className: 'font-bold text-caption',
    lineHeightClass: 'leading-caption',
    maxScale: 2,
  },
};

const COLOR_CLASSES = {
  background: 'text-background',
  foreground: 'text-foreground',
  'foreground-muted': 'text-foreground-muted',
  'on-accent': 'text-on-accent',
  'on-dark': 'text-on-dark',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  maxFontSizeMultiplier?: number;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  maxFontSizeMultiplier = VARIANTS[variant].maxScale,
  ...props
}: TextProps): ReactNode {
  // Android goes on scaling a line height past the maximum, so there the font's own one applies.
  const hasLineHeight = useWindowDimensions().fontScale <= maxFontSizeMultiplier;
  return (
    <NativeText
      className={clsx(
        VARIANTS[variant].className,
        hasLineHeight && VARIANTS[variant].lineHeightClass,
        COLOR_CLASSES[color],
        className,
      )}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...props}
    />
  );
}
