import {useState, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Text, type TextTone} from './Text';

const FULL_SIZE = 36;

/** No less than the character's width in Inter Bold, in ems. */
function widthOf(character: string): number {
  if (/[\s.,]/.test(character)) return 0.3;
  if (/[MW]/.test(character)) return 1.05;
  return /\d/.test(character) ? 0.66 : 0.78;
}

export interface LargeFigureProps {
  text: string;
  tone?: TextTone;
  /** Before the reader's own text size, which raises it no further than the full size. */
  size?: number;
  centred?: boolean;
  testID?: string;
}

/** An amount that shrinks to stay on one line: a figure broken or cut short would mislead. */
export function LargeFigure({
  text,
  size = FULL_SIZE,
  centred,
  ...props
}: LargeFigureProps): ReactElement {
  const [room, setRoom] = useState<number>();
  const ems = Array.from(text, widthOf).reduce((sum, width) => sum + width, 0);
  const wanted = Math.min(FULL_SIZE, size * Math.max(1, useWindowDimensions().fontScale));
  const fontSize = room ? Math.min(wanted, Math.floor(room / ems)) : wanted;
  return (
    <View className="self-stretch" onLayout={event => setRoom(event.nativeEvent.layout.width)}>
      <Text
        {...props}
        variant="display"
        tabular
        allowFontScaling={false}
        numberOfLines={1}
        className={centred ? 'text-center' : ''}
        style={{fontSize, lineHeight: wanted * 1.2}}>
        {text}
      </Text>
    </View>
  );
}
