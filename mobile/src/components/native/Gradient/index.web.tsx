import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';
import type {GradientProps} from './types';

export function Gradient(props: GradientProps): ReactElement {
  const {colors, start = {x: 0.5, y: 0}, end = {x: 0.5, y: 1}, locations, style, children} = props;
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map((color, index) => {
    const at = locations?.[index];
    return at === undefined ? color : `${color} ${at * 100}%`;
  });
  const paint = {backgroundImage: `linear-gradient(${angle}rad, ${stops.join()})`} as ViewStyle;
  return <View style={[style, paint]}>{children}</View>;
}
