import {amountToText} from '@amps/core';
import {useLocale} from '@i18n';
import {useCallback, type ReactElement} from 'react';
import {Text, type TextProps} from './Text';

const DIRECTIONS = {in: {sign: '+', tone: 'success'}, out: {sign: '−', tone: 'danger'}} as const;

export function useMoneyText(): (minor: number, currency: string) => string {
  const locale = useLocale();
  return useCallback((minor, currency) => amountToText(minor, currency, locale), [locale]);
}

interface MoneyProps extends Omit<TextProps, 'children'> {
  minor: number;
  currency: string;
  /** Adds a sign as well as a colour, since colour alone does not reach everyone. */
  direction?: keyof typeof DIRECTIONS;
}

export function Money({minor, currency, direction, tone, ...props}: MoneyProps): ReactElement {
  const moneyText = useMoneyText();
  const look = direction && DIRECTIONS[direction];
  return (
    <Text
      tabular
      role={undefined}
      weight={props.variant ? undefined : 'semibold'}
      tone={tone ?? look?.tone}
      {...props}>
      {`${look?.sign ?? ''}${moneyText(minor, currency)}`}
    </Text>
  );
}
