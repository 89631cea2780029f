import {
  mediaUrlOf,
  RECORD_CATEGORIES,
  recordFieldsSchema,
  type Business,
  type RecordKind,
} from '@amps/core';
import {Chips} from '@components/filters';
import {
  amountTextSchema,
  amountToInput,
  FormAmount,
  FormDate,
  FormSelect,
  FormText,
  useLeaveGuard,
  useZodForm,
} from '@components/form';
import {Button, confirm, IconButton, Notice, Screen} from '@components/ui';
import {PhotoField, type LocalPhoto} from '@features/media';
import {useAppNavigation} from '@navigation/routes';
import {newId} from '@services/ids';
import {useMutation} from '@tanstack/react-query';
import {today} from '@utils/dates';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {deleteRecord, saveRecord} from '../../data/outbox';
import type {RecordRow} from '../../domain/changes';
import {useCategoryName} from '../useCategoryName';

const typedFieldsSchema = recordFieldsSchema.pick({
  kind: true,
  category: true,
  date: true,
  note: true,
});

interface RecordFormProps {
  business: Business;
  /** The entry to edit, or null for a new one of this `kind`. */
  row: RecordRow | null;
  kind: RecordKind;
}

export function RecordForm({
  business: {currency},
  row,
  kind: firstKind,
}: RecordFormProps): ReactElement {
  const {t} = useTranslation('records');
  const {t: tc} = useTranslation();
  const navigation = useAppNavigation();
  const categoryName = useCategoryName();
  const [newClientId] = useState(newId);
  const [receipt, setReceipt] = useState<LocalPhoto | null | 'unchanged'>('unchanged');
  const before = row?.content;
  const invoiceId = row?.base?.invoiceId;

  const form = useZodForm(
    typedFieldsSchema.extend({amountMinor: amountTextSchema(currency)}),
    {
      kind: before?.kind ?? firstKind,
      category: before?.category ?? '',
      amountMinor: before ? amountToInput(before.amountMinor, before.currency) : '',
      date: before?.date ?? today(),
      note: before?.note ?? '',
    },
    {category: t('chooseCategory')},
  );
  const {control} = form;
  const kind = useWatch({control, name: 'kind'});
  const changed = form.formState.isDirty || receipt !== 'unchanged';
  const leave = useLeaveGuard(changed);

  const write = useMutation({
    mutationFn: (change: () => Promise<void>) => change(),
    onSuccess: () => leave(navigation.goBack),
  });

  const save = form.handleSubmit(async fields => {
    if (row && !row.queued && !changed) return navigation.goBack();
    const warning = {
      title: t('linked.editTitle'),
      message: t('linked.warning'),
      confirmLabel: tc('save'),
    };
    if (invoiceId && !(await confirm(warning))) return;
    const target = row ?? {clientId: newClientId, base: null, queued: null};
    write.mutate(() => saveRecord(target, {...fields, currency}, receipt));
  });

  async function remove(target: RecordRow): Promise<void> {
    const message = t(invoiceId ? 'linked.warning' : 'deleteMessage');
    if (
      await confirm({
        title: t('deleteTitle'),
        message,
        confirmLabel: tc('delete'),
        destructive: true,
      })
    ) {
      write.mutate(() => deleteRecord(target));
    }
  }

  function changeKind(next: RecordKind): void {
    if (next === kind) return;
    form.setValue('kind', next, {shouldDirty: true});
    form.setValue('category', '');
  }

  const categories = new Set<string>(RECORD_CATEGORIES[kind]);
  if (before?.kind === kind) categories.add(before.category);
  const receiptBefore =
    row?.queued?.payload.photo ?? (before?.receiptId ? mediaUrlOf(before.receiptId) : null);

  return (
    <Screen
      title={t(row ? 'editTitle' : 'newTitle')}
      actions={
        row && (
          <IconButton icon={Trash} tone="danger" label={tc('delete')} onPress={() => remove(row)} />
        )
      }
      footer={
        <>
          {write.isError && <Notice tone="danger" message={t('notKept')} />}
          <Button label={tc('save')} loading={write.isPending || write.isSuccess} onPress={save} />
        </>
      }>
      {invoiceId ? (
        <Notice
          message={t('linked.notice')}
          action={{
            label: t('linked.open'),
            onPress: () => navigation.navigate('InvoiceDetail', {invoiceId}),
          }}
        />
      ) : null}
      <Chips<RecordKind>
        label={t('kind')}
        options={[
          {value: 'income', label: t('kinds.income')},
          {value: 'expense', label: t('kinds.expense')},
        ]}
        value={kind}
        onChange={changeKind}
      />
      <FormAmount
        control={control}
        name="amountMinor"
        label={t('amount')}
        currency={currency}
        large
      />
      <FormSelect
        control={control}
        name="category"
        label={t('category')}
        options={[...categories].map(value => ({value, label: categoryName(value)}))}
      />
      <FormDate control={control} name="date" label={t('date')} />
      <FormText control={control} name="note" label={t('note')} hint={tc('optional')} multiline />
      <PhotoField
        label={t('receipt')}
        shape="square"
        value={receipt === 'unchanged' ? receiptBefore : receipt}
        onChange={setReceipt}
      />
    </Screen>
  );
}
