import {phoneToText} from '@amps/core';
import {SearchBar} from '@components/filters';
import {Avatar, Button, EmptyState, ListRow, QueryList, Screen, StatusPill} from '@components/ui';
import type {ScreenProps} from '@navigation/routes';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCustomerSearch} from '../../data/customers';

export function CustomersScreen({navigation}: ScreenProps<'Customers'>): ReactElement {
  const {t} = useTranslation('business');
  const [search, setSearch] = useState('');
  const {query, customers} = useCustomerSearch(search);
  const add = (): void => navigation.navigate('CustomerEditor');
  return (
    <Screen
      title={t('customers.title')}
      scroll={false}
      padded={false}
      actions={
        <Button size="pill" icon={Plus} label={t('customers.add')} onPress={add} className="mr-3" />
      }>
      <View className="px-5 py-1">
        <SearchBar label={t('customers.search')} value={search} onChange={setSearch} />
      </View>
      <QueryList
        query={query}
        items={customers}
        keyOf={customer => customer.id}
        empty={
          <EmptyState
            icon={Users}
            title={t(search ? 'customers.noMatch' : 'customers.none')}
            message={t('customers.purpose')}
            action={{label: t('customers.new'), onPress: add}}
          />
        }
        renderItem={({id, name, phone, email, userId}) => (
          <ListRow
            title={name}
            subtitle={phone ? phoneToText(phone) : email}
            leading={<Avatar name={name} />}
            trailing={userId && <StatusPill tone="accent" label={t('customers.onAmps')} />}
            onPress={() => navigation.navigate('CustomerEditor', {customerId: id})}
          />
        )}
      />
    </Screen>
  );
}
