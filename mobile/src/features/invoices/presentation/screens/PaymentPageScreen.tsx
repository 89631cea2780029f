import {WebPage} from '@components/native/WebPage';
import {Notice, QueryView, Screen} from '@components/ui';
import {useLanguage} from '@i18n';
import type {ScreenProps} from '@navigation/routes';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useBill} from '../../data/queries';

export function PaymentPageScreen({route}: ScreenProps<'PaymentPage'>): ReactElement {
  const {t} = useTranslation('invoices');
  const {t: tc} = useTranslation();
  const language = useLanguage();
  const query = useBill(route.params.invoiceId);
  const [failed, setFailed] = useState(false);
  return (
    <Screen title={t('link.page')} scroll={false} padded={false}>
      {failed ? (
        <View className="p-5">
          <Notice
            tone="warning"
            message={t('link.failed')}
            action={{label: tc('retry'), onPress: () => setFailed(false)}}
          />
        </View>
      ) : (
        <QueryView query={query}>
          {bill => (
            <WebPage
              url={`${bill.paymentLinkUrl}?lang=${language}`}
              title={t('link.page')}
              onError={() => setFailed(true)}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
