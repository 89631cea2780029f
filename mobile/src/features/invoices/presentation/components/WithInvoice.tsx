import type {Business} from '@amps/core';
import {ErrorNotice, QueryView, Screen} from '@components/ui';
import {WithBusiness} from '@features/business';
import type {ReactElement} from 'react';
import {useInvoice} from '../../data/queries';
import type {ShownInvoice} from '../../domain/queued';

interface WithInvoiceProps {
  /** Heads the screen until there is an invoice to show. */
  title: string;
  invoiceId: string;
  children: (shown: ShownInvoice, business: Business) => ReactElement;
}

export function WithInvoice(props: WithInvoiceProps): ReactElement {
  return (
    <WithBusiness title={props.title}>
      {business => <Loaded business={business} {...props} />}
    </WithBusiness>
  );
}

function Loaded({
  business,
  title,
  invoiceId,
  children,
}: WithInvoiceProps & {business: Business}): ReactElement {
  const {query, shown} = useInvoice(business, invoiceId);
  if (shown) return children(shown, business);
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => <ErrorNotice error={query.error} />}</QueryView>
    </Screen>
  );
}
