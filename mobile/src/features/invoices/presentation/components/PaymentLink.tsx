import type {Invoice} from '@amps/core';
import {Button, Card, Section, Sheet, Text, toast, useMoneyText} from '@components/ui';
import {useAppNavigation} from '@navigation/routes';
import {clipboard} from '@services/clipboard';
import {useOnline} from '@services/connectivity';
import {sharing} from '@services/sharing';
import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

const PILL = {variant: 'secondary', size: 'pill', className: 'min-w-[45%] grow'} as const;

export function PaymentLink({invoice, url}: {invoice: Invoice; url: string}): ReactElement {
  const {t} = useTranslation('invoices');
  const {t: tc} = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const amount = useMoneyText()(invoice.totalMinor, invoice.currency);
  const [scanning, setScanning] = useState(false);
  async function copy(): Promise<void> {
    await clipboard.copy(url);
    toast(tc('copied'));
  }
  async function share(): Promise<void> {
    const message = t('link.message', {
      business: invoice.seller.name,
      number: invoice.number,
      amount,
      url,
    });
    if ((await sharing.text(message)) === 'copied') toast(tc('copied'));
  }
  return (
    <Card>
      <Section title={t('link.title')}>
        <Text variant="caption">{t('link.hint')}</Text>
        <Text testID="payment-link" variant="label" weight="regular" numberOfLines={1} selectable>
          {url}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          <Button {...PILL} icon={Share} label={tc('share')} onPress={share} />
          <Button {...PILL} icon={Copy} label={tc('copy')} onPress={copy} />
          <Button {...PILL} icon={QrCode} label={t('link.qr')} onPress={() => setScanning(true)} />
          <Button
            {...PILL}
            icon={Globe}
            label={t('link.open')}
            disabled={!online}
            onPress={() => navigation.navigate('PaymentPage', {invoiceId: invoice.id})}
          />
        </View>
      </Section>
      <Sheet visible={scanning} title={t('link.scan', {amount})} onClose={() => setScanning(false)}>
        <View accessible role="img" aria-label={t('link.qr')} className="items-center py-2">
          <QRCode value={url} size={248} quietZone={20} />
        </View>
      </Sheet>
    </Card>
  );
}
