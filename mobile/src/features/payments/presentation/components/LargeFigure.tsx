import {Text, type TextTone} from '@components/ui';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

const FULL_SIZE = 36;

/** No less than the character's width in Inter Bold, in ems. */
function widthOf(character: string): number {
  if (/[\s.,]/.test(character)) return 0.3;
  if (/[MW]/.test(character)) return 1.05;
  return /\d/.test(character) ? 0.66 : 0.78;
}

interface LargeFigureProps {
  text: string;
  tone?: TextTone;
  centred?: boolean;
  testID?: string;
}

/** An amount that shrinks to stay on one line: a figure broken or cut short would mislead. */
export function LargeFigure({text, centred, ...props}: LargeFigureProps): ReactElement {
  const [room, setRoom] = useState<number>();
  const ems = Array.from(text, widthOf).reduce((sum, width) => sum + width, 0);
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
