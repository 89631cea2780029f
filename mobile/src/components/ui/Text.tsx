import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  success: 'text-success',
  danger: 'text-danger',
  warning: 'text-warning',
  'on-hero': 'text-on-hero',
  'on-hero-muted': 'text-on-hero-muted',
  'on-primary': 'text-on-primary',
} as const;
export type TextTone = keyof typeof TONES;

const WEIGHTS = {regular: 'font-regular', semibold: 'font-semibold', bold: 'font-bold'} as const;

const VARIANTS = {
  display: {size: 'text-4xl', weight: 'bold', tone: 'ink'},
  title: {size: 'text-2xl', weight: 'bold', tone: 'ink'},
  heading: {size: 'text-lg', weight: 'semibold', tone: 'ink'},
  body: {size: 'text-base', weight: 'regular', tone: 'ink'},
  label: {size: 'text-sm', weight: 'semibold', tone: 'ink'},
  caption: {size: 'text-xs', weight: 'regular', tone: 'muted'},
  overline: {size: 'text-xs uppercase tracking-wider', weight: 'semibold', tone: 'muted'},
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  weight?: keyof typeof WEIGHTS;
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  weight,
  tabular,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  const preset = VARIANTS[variant];
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={variant === 'display' ? 1.3 : 2}
      className={`${preset.size} ${WEIGHTS[weight ?? preset.weight]} ${TONES[tone ?? preset.tone]} ${className}`}
      style={tabular ? [{fontVariant: ['tabular-nums']}, style] : style}
      {...props}
    />
  );
}
