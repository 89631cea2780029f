import {isProblem} from '@api';
import {toast} from '@components/ui';
import {i18n} from '@i18n';
import {useOutboxSender, type OutboxSender} from '@services/outbox';
import {recordChanges, sendRecordChange} from '../../data/outbox';
import type {RecordChange} from '../../domain/changes';

const sendAndWarn: OutboxSender<RecordChange> = async (change, steps) => {
  try {
    await sendRecordChange(change, steps);
  } catch (error) {
    // By now the user may be anywhere in the app.
    if (isProblem(error, 'version_conflict', 'not_found')) {
      toast(i18n.t('conflictToast', {ns: 'records'}), 'warning');
    }
    throw error;
  }
};

export function RecordSync(): null {
  useOutboxSender(recordChanges, sendAndWarn);
  return null;
}
