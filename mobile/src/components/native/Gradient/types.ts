import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface GradientProps {
  colors: string[];
  /** Points in the unit square; the default runs from top to bottom. */
  start?: {x: number; y: number};
  end?: {x: number; y: number};
  locations?: number[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
