import {useColorScheme} from 'react-native';
import palette from './palette.json';

export type ColorName = keyof typeof palette.light;

export const FONTS = {regular: 'Inter-Regular', semibold: 'Inter-SemiBold'} as const;

/** The tokens as values, for the few components that cannot take a class. */
export function useColors(): Record<ColorName, string> {
  return useColorScheme() === 'dark' ? palette.dark : palette.light;
}
