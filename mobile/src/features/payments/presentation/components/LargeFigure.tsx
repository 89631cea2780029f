import {Text, type TextTone} from '@components/ui';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

const FULL_SIZE = 36;
const NARROW_MARKS = /[\s.,]/g;
// Widths in ems of Inter Bold's tabular digits, and of its spaces and separators.
const DIGIT_WIDTH = 0.69;
const MARK_WIDTH = 0.3;

interface LargeFigureProps {
  text: string;
  tone?: TextTone;
  centred?: boolean;
  testID?: string;
}

/** An amount that shrinks to stay on one line: a figure broken or cut short would mislead. */
export function LargeFigure({text, centred, ...props}: LargeFigureProps): ReactElement {
  const [room, setRoom] = useState<number>();
  const wide = text.replace(NARROW_MARKS, '').length;
  const ems = wide * DIGIT_WIDTH + (text.length - wide) * MARK_WIDTH;
  const fontSize = room ? Math.min(FULL_SIZE, Math.floor(room / ems)) : FULL_SIZE;
  return (
    <View className="self-stretch" onLayout={event => setRoom(event.nativeEvent.layout.width)}>
      <Text
        {...props}
        variant="display"
        tabular
        allowFontScaling={false}
        numberOfLines={1}
        className={centred ? 'text-center' : ''}
        style={{fontSize, lineHeight: FULL_SIZE * 1.2}}>
        {text}
      </Text>
    </View>
  );
}
