import {problemText} from '@api';
import {Notice, Screen} from '@components/ui';
import {WithBusiness} from '@features/business';
import type {ScreenProps} from '@navigation/routes';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findRow} from '../../data/outbox';
import {RecordForm} from '../components/RecordForm';

export function RecordEditorScreen({route}: ScreenProps<'RecordEditor'>): ReactElement {
  const {t} = useTranslation('records');
  const {clientId, kind = 'expense'} = route.params ?? {};
  // The entry as it was on opening: saving against that version is what reveals a conflict.
  const [row] = useState(() => (clientId ? findRow(clientId) : null));

  if (clientId && !row) {
    return (
      <Screen title={t('editTitle')}>
        <Notice tone="warning" message={problemText({code: 'not_found'})} />
      </Screen>
    );
  }
  return (
    <WithBusiness title={t(row ? 'editTitle' : 'newTitle')}>
      {business => <RecordForm business={business} row={row} kind={kind} />}
    </WithBusiness>
  );
}
