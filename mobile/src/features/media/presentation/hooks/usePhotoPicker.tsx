import {problemText} from '@api';
import {confirm, IconDisc, ListRow, Sheet, toast} from '@components/ui';
import {i18n} from '@i18n';
import {images} from '@services/images';
import {permissions} from '@services/permissions';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalPhoto} from '../../data/photos';

type Source = 'library' | 'camera';

interface PhotoPicker {
  /** Gives no photos if the user cancels, or has been told why she cannot pick. */
  pick: (limit?: number) => Promise<LocalPhoto[]>;
  /** To be rendered once. */
  sheet: ReactElement;
}

export function usePhotoPicker(): PhotoPicker {
  const {t} = useTranslation('media');
  const [visible, setVisible] = useState(false);
  const request = useRef<{resolve: (source: Source | null) => void; source: Source | null}>(null);

  const askSource = (): Promise<Source | null> =>
    new Promise(resolve => {
      request.current?.resolve(null);
      request.current = {resolve, source: null};
      setVisible(true);
    });
  const choose = (source: Source | null): void => {
    if (request.current) request.current.source = source;
    setVisible(false);
  };

  return {
    pick: async (limit = 1) => {
      const source = await askSource();
      return source ? pickFrom(source, limit) : [];
    },
    sheet: (
      <Sheet
        visible={visible}
        title={t('sheetTitle')}
        onClose={() => choose(null)}
        // iOS cannot open its picker while the sheet is still closing.
        onHidden={() => request.current?.resolve(request.current.source)}>
        <ListRow
          title={t('library')}
          leading={<IconDisc icon={Images} tone="accent" />}
          onPress={() => choose('library')}
        />
        <ListRow
          title={t('camera')}
          leading={<IconDisc icon={Camera} tone="accent" />}
          onPress={() => choose('camera')}
        />
      </Sheet>
    ),
  };
}

async function pickFrom(source: Source, limit: number): Promise<LocalPhoto[]> {
  const outcome = await images.pick({source, limit});
  if (outcome.status === 'picked') return outcome.images;
  if (outcome.status === 'denied') await explainDenial(source);
  if (outcome.status === 'too_large') toast(problemText({code: 'image_too_large'}), 'danger');
  if (outcome.status === 'unreadable') toast(problemText({code: 'not_an_image'}), 'danger');
  return [];
}

async function explainDenial(source: Source): Promise<void> {
  const wantsSettings = await confirm({
    title: i18n.t(`media:denied.${source}.title`),
    message: i18n.t(`media:denied.${source}.message`),
    confirmLabel: i18n.t('media:denied.openSettings'),
    cancelLabel: i18n.t('media:denied.notNow'),
  });
  if (wantsSettings) await permissions.openSettings?.();
}
