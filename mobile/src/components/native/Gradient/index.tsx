import type {ComponentType} from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from './types';

export const Gradient: ComponentType<GradientProps> = LinearGradient;
