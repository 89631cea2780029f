import {formalizationChecklist, type Business} from '@amps/core';
import {queryClient} from '@api';
import {
  Avatar,
  Button,
  Card,
  IconDisc,
  ListRow,
  QueryView,
  Screen,
  type IconType,
} from '@components/ui';
import {useAppNavigation} from '@navigation/routes';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BUSINESS_KEY, useDashboard} from '../../data/business';
import {useCustomerSearch} from '../../data/customers';
import {Figures} from '../components/Figures';
import {WithBusiness} from '../components/WithBusiness';

export function BusinessHomeScreen(): ReactElement {
  const {t} = useTranslation('business');
  return <WithBusiness title={t('title')}>{business => <Home business={business} />}</WithBusiness>;
}

function Home({business}: {business: Business}): ReactElement {
  const {t} = useTranslation('business');
  const navigation = useAppNavigation();
  const dashboard = useDashboard();
  // Loaded here so that an invoice can be written for them later, offline.
  useCustomerSearch();
  const missing = formalizationChecklist(business).steps.filter(step => !step.done).length;
  const places: {icon: IconType; title: string; subtitle?: string; onPress: () => void}[] = [
    {icon: FileText, title: t('places.invoices'), onPress: () => navigation.navigate('Invoices')},
    {icon: BookOpen, title: t('places.records'), onPress: () => navigation.navigate('Records')},
    {icon: Users, title: t('customers.title'), onPress: () => navigation.navigate('Customers')},
    {
      icon: Store,
      title: t('profile'),
      subtitle: missing > 0 ? t('checklist.left', {count: missing}) : undefined,
      onPress: () => navigation.navigate('BusinessProfile'),
    },
    {
      icon: Megaphone,
      title: t('places.post'),
      onPress: () => navigation.navigate('Compose', {asBusiness: true}),
    },
  ];
  return (
    <Screen
      title={business.name}
      leading={<Avatar name={business.name} photoUrl={business.logoUrl} size={36} />}
      onRefresh={() => queryClient.refetchQueries({queryKey: BUSINESS_KEY, type: 'active'})}>
      <QueryView query={dashboard}>{figures => <Figures dashboard={figures} />}</QueryView>
      <Button
        icon={Plus}
        label={t('newInvoice')}
        onPress={() => navigation.navigate('InvoiceEditor')}
      />
      <Card className="py-1">
        {places.map(({icon, ...place}) => (
          <ListRow
            plain
            chevron
            key={place.title}
            leading={<IconDisc icon={icon} tone="accent" size={36} />}
            {...place}
          />
        ))}
      </Card>
    </Screen>
  );
}
