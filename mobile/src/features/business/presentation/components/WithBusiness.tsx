import type {Business} from '@amps/core';
import {EmptyState, QueryView, Screen} from '@components/ui';
import {useAppNavigation} from '@navigation/routes';
import Store from 'lucide-react-native/icons/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBusiness} from '../../data/business';

interface WithBusinessProps {
  /** Heads the screen until there is a business to show. */
  title: string;
  children: (business: Business) => ReactElement;
}

export function WithBusiness({title, children}: WithBusinessProps): ReactElement {
  const {t} = useTranslation('business');
  const navigation = useAppNavigation();
  const query = useBusiness();
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={Store}
            title={t('none.title')}
            message={t('none.message')}
            action={{label: t('create'), onPress: () => navigation.navigate('CreateBusiness')}}
          />
        )}
      </QueryView>
    </Screen>
  );
}
