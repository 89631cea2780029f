import {useImageUri} from '@api/images';
import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Text} from './Text';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

function monogram(name: string): string {
  const letters = name.split(/\s+/).flatMap(word => word.match(/[\p{L}\p{N}]\p{M}*/u) ?? []);
  return letters.slice(0, 2).join('').toUpperCase();
}

/** The initials lie under the photo, so they show while it loads and if it never does. */
export function Avatar({name, photoUrl, size = 44}: AvatarProps): ReactElement {
  const {uri} = useImageUri(photoUrl, 'thumb');
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-accent-soft"
      style={{width: size, height: size}}>
      <Text
        weight="semibold"
        tone="accent"
        allowFontScaling={false}
        style={{fontSize: size * 0.36, lineHeight: size * 0.5}}>
        {monogram(name)}
      </Text>
      {uri ? <Image source={{uri}} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
