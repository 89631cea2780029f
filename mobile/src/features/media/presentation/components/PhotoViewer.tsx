import {Button, IconButton, Text, useModalQueue, useModalsPaused} from '@components/ui';
import {useColors} from '@theme';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, Modal, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePhotoUri, type PhotoSource} from '../hooks/usePhotoUri';

const ZOOM = 2.5;

interface PhotoViewerProps {
  source: PhotoSource;
  /** Shown while the full image is on its way. */
  previewUri: string | undefined;
  label: string;
  onClose: () => void;
}

export function PhotoViewer({source, previewUri, label, onClose}: PhotoViewerProps): ReactElement {
  const {t} = useTranslation('media');
  const {t: tc} = useTranslation();
  const colors = useColors();
  const {top, bottom} = useSafeAreaInsets();
  const {uri, failed, retry} = usePhotoUri(source, 'full');
  const [zoomed, setZoomed] = useState(false);
  const [room, setRoom] = useState({width: 0, height: 0});
  const scale = zoomed ? ZOOM : 1;
  const shown = uri ?? previewUri;
  const paused = useModalsPaused();
  useModalQueue(true);

  return (
    <Modal
      visible={!paused}
      aria-label={label}
      animationType="fade"
      statusBarTranslucent
      onRequestClose={onClose}>
      <View className="flex-1 bg-hero" style={{paddingTop: top, paddingBottom: bottom}}>
        <View className="flex-row items-center justify-between p-2">
          <IconButton icon={X} tone="on-hero" label={tc('close')} onPress={onClose} />
          {!uri && !failed && (
            <ActivityIndicator aria-label={tc('loading')} color={colors['on-hero']} />
          )}
          <IconButton
            icon={zoomed ? ZoomOut : ZoomIn}
            tone="on-hero"
            label={t(zoomed ? 'zoomOut' : 'zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
        </View>
        <ScrollView
          tabIndex={0}
          className="flex-1"
          onLayout={event => setRoom(event.nativeEvent.layout)}>
          <ScrollView horizontal tabIndex={0}>
            {shown && (
              <Image
                accessible
                aria-label={label}
                source={{uri: shown}}
                resizeMode="contain"
                style={{width: room.width * scale, height: room.height * scale}}
              />
            )}
          </ScrollView>
        </ScrollView>
        {failed && (
          <View className="gap-3 p-5">
            <Text role="alert" tone="on-hero">
              {t('notLoaded')}
            </Text>
            <Button label={tc('retry')} onPress={retry} />
          </View>
        )}
      </View>
    </Modal>
  );
}
