import {Field, type FieldProps} from '@components/form/Field';
import {Button, Icon, IconButton} from '@components/ui';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {abandonPhoto, type LocalPhoto} from '../../data/photos';
import {usePhotoPicker} from '../hooks/usePhotoPicker';
import type {PhotoSource} from '../hooks/usePhotoUri';
import {Photo} from './Photo';

interface PhotoFieldProps extends FieldProps {
  value: PhotoSource | null;
  onChange: (photo: LocalPhoto | null) => void;
  shape?: 'round' | 'square';
}

/** Picks a photo for a form. The form uploads or queues it; the field deletes the copy after. */
export function PhotoField({
  value,
  onChange,
  shape = 'square',
  ...field
}: PhotoFieldProps): ReactElement {
  const {t} = useTranslation('media');
  const {pick, sheet} = usePhotoPicker();
  const frame = `h-16 w-16 ${shape === 'round' ? 'rounded-full' : 'rounded-control'}`;
  const [picked, setPicked] = useState<LocalPhoto | null>(null);
  useEffect(() => () => void (picked && abandonPhoto(picked).catch(console.warn)), [picked]);

  function change(photo: LocalPhoto | null): void {
    setPicked(photo);
    onChange(photo);
  }

  async function choose(): Promise<void> {
    const [photo] = await pick();
    if (photo) change(photo);
  }

  return (
    <Field {...field}>
      <View className="flex-row flex-wrap items-center gap-3">
        {value ? (
          <Photo
            zoomable
            source={value}
            label={t('view', {label: field.label})}
            className={frame}
          />
        ) : (
          <View className={`items-center justify-center bg-sunken ${frame}`}>
            <Icon icon={Camera} tone="muted" />
          </View>
        )}
        <Button
          size="pill"
          variant="secondary"
          label={t(value ? 'change' : 'add')}
          onPress={() => void choose()}
        />
        {value && (
          <IconButton icon={Trash} tone="danger" label={t('remove')} onPress={() => change(null)} />
        )}
      </View>
      {sheet}
    </Field>
  );
}
