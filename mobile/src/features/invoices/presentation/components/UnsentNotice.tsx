import {invoiceRefusal} from '@amps/core';
import {problemText} from '@api';
import {Button, confirm, ErrorNotice, Notice, Section} from '@components/ui';
import {useAppNavigation} from '@navigation/routes';
import {newId} from '@services/ids';
import {outbox} from '@services/outbox';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {queueInvoice} from '../../data/outbox';
import type {ShownInvoice, Unsent} from '../../domain/queued';
import {InvoiceLines} from './InvoiceLines';

/** Says why a save has not reached the server, and lets the owner settle a conflict. */
export function UnsentNotice({
  shown: {stored},
  unsent,
}: {
  shown: ShownInvoice;
  unsent: Unsent;
}): ReactElement {
  const {t} = useTranslation('invoices');
  const {t: tc} = useTranslation();
  const navigation = useAppNavigation();
  const {payload, state, problem} = unsent;
  const action = useMutation({mutationFn: (run: () => Promise<void>) => run()});
  if (state === 'pending') {
    return (
      <Notice
        tone="warning"
        message={t(payload.send && !stored?.number ? 'unsent.willSend' : 'unsent.willSave')}
      />
    );
  }

  async function discard(): Promise<void> {
    if (
      !(await confirm({
        title: t('unsent.discardAsk'),
        confirmLabel: t('unsent.discard'),
        destructive: true,
      }))
    )
      return;
    await outbox.discard(payload.clientId);
    if (!stored) navigation.goBack();
  }
  async function saveAsNew(): Promise<void> {
    const clientId = newId();
    await queueInvoice({
      ...payload,
      clientId,
      base: null,
      edited: false,
      send: false,
      chat: undefined,
    });
    await outbox.discard(payload.clientId);
    navigation.replace('InvoiceDetail', {invoiceId: clientId});
  }
  const theirs = problem?.code === 'version_conflict' ? stored : undefined;
  const beyondEditing = problem?.code === 'not_found' || (stored && invoiceRefusal(stored, 'edit'));
  return (
    <>
      <Notice
        tone="danger"
        title={t('unsent.attention')}
        message={problem ? problemText(problem) : t('unsent.failed')}
      />
      {theirs ? (
        <>
          <Section title={t('unsent.theirs', {name: theirs.customer.name})}>
            <InvoiceLines invoice={theirs} />
          </Section>
          <Button
            variant="secondary"
            label={t('unsent.keepTheirs')}
            onPress={() => action.mutate(() => outbox.discard(payload.clientId))}
          />
          <Button
            label={t('unsent.keepMine')}
            onPress={() =>
              action.mutate(() =>
                queueInvoice({...payload, base: {id: theirs.id, version: theirs.version}}),
              )
            }
          />
          <Section title={t('unsent.mine')} />
        </>
      ) : (
        <>
          <Button
            variant="secondary"
            label={tc('retry')}
            onPress={() => action.mutate(() => outbox.retry(payload.clientId))}
          />
          {beyondEditing && payload.edited && (
            <Button
              variant="secondary"
              label={t('unsent.saveAsNew')}
              onPress={() => action.mutate(saveAsNew)}
            />
          )}
          <Button
            variant="danger"
            label={t('unsent.discard')}
            onPress={() => action.mutate(discard)}
          />
        </>
      )}
      <ErrorNotice error={action.error} />
    </>
  );
}
