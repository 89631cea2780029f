import {FEED_LIMITS} from '@amps/core';
import {Button, IconButton} from '@components/ui';
import {discardPhoto, Photo, usePhotoPicker, type LocalPhoto} from '@features/media';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface DraftPhotosProps {
  photos: LocalPhoto[];
  onChange: (photos: LocalPhoto[]) => void;
  disabled: boolean;
}

export function DraftPhotos({photos, onChange, disabled}: DraftPhotosProps): ReactElement {
  const {t} = useTranslation('feed');
  const {pick, sheet} = usePhotoPicker();
  const room = FEED_LIMITS.images - photos.length;

  function remove(photo: LocalPhoto): void {
    onChange(photos.filter(other => other !== photo));
    void discardPhoto(photo);
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {photos.map((photo, index) => (
          <View key={photo.id} className="basis-[48%] overflow-hidden rounded-control">
            <Photo
              source={photo}
              label={t('compose.photo', {position: index + 1})}
              style={{width: '100%', height: 120}}
            />
            <View className="absolute right-1 top-1 rounded-full bg-card">
              <IconButton
                icon={X}
                label={t('compose.removePhoto', {position: index + 1})}
                disabled={disabled}
                onPress={() => remove(photo)}
              />
            </View>
          </View>
        ))}
      </View>
      <Button
        variant="secondary"
        icon={ImagePlus}
        label={t('compose.addPhotos', {added: photos.length, most: FEED_LIMITS.images})}
        disabled={disabled || room === 0}
        onPress={async () => onChange([...photos, ...(await pick(room))])}
      />
      {sheet}
    </View>
  );
}
