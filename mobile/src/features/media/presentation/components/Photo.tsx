import type {ImageSize} from '@amps/core';
import {Icon} from '@components/ui';
import ImageIcon from 'lucide-react-native/icons/image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Pressable, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {usePhotoUri, type PhotoSource} from '../hooks/usePhotoUri';
import {PhotoViewer} from './PhotoViewer';

interface PhotoProps {
  source: PhotoSource;
  label: string;
  size?: ImageSize;
  fit?: 'cover' | 'contain';
  /** Shown until the photo is, and if it never is. */
  fallback?: ReactNode;
  /** A tap opens the photo on the whole screen. */
  zoomable?: boolean;
  onLongPress?: () => void;
  className?: string;
  style?: StyleProp<ViewStyle>;
}

/** Takes its size from `className` or `style`. */
export function Photo({
  source,
  label,
  size = 'thumb',
  fit = 'cover',
  fallback,
  zoomable,
  onLongPress,
  className = '',
  style,
}: PhotoProps): ReactElement {
  const {t} = useTranslation('media');
  const {uri, failed, retry} = usePhotoUri(source, size);
  const [viewing, setViewing] = useState(false);
  const frame = `items-center justify-center overflow-hidden bg-sunken ${className}`;
  const picture = uri ? (
    <Image aria-hidden source={{uri}} resizeMode={fit} style={StyleSheet.absoluteFill} />
  ) : (
    (fallback ?? <Icon icon={failed && zoomable ? RotateCw : ImageIcon} tone="muted" />)
  );

  if (!zoomable) {
    return (
      <View accessible role="img" aria-label={label} className={frame} style={style}>
        {picture}
      </View>
    );
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label={failed ? t('loadAgain', {label}) : label}
        onPress={failed ? retry : () => setViewing(true)}
        onLongPress={onLongPress}
        className={`${frame} active:opacity-80`}
        style={style}>
        {picture}
      </Pressable>
      {viewing && (
        <PhotoViewer
          source={source}
          previewUri={uri}
          label={label}
          onClose={() => setViewing(false)}
        />
      )}
    </>
  );
}
