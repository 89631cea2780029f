import {LANGUAGES, phoneToText} from '@amps/core';
import {errorText, isProblem} from '@api';
import {Chips} from '@components/filters';
import {CountryPicker, TextField} from '@components/form';
import {Button, Card, ErrorNotice, Notice, Screen, Text} from '@components/ui';
import {SupportContact} from '@features/support';
import {LANGUAGE_NAMES, setLanguage, useLanguage} from '@i18n';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {passkeys} from '@services/passkeys';
import {useSession} from '@store/session';
import {useMutation} from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {requestCode, signInWithPasskey, useSignInCountry} from '../../data/signIn';
import {countryOfNumber, readIdentifier} from '../../domain/identifier';
import {PasskeyAddressNotice} from '../components/PasskeyAddressNotice';
import {Wordmark} from '../components/Wordmark';
import type {SignInRoutes} from '../routes';

type Method = 'code' | 'passkey';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}));

export function WelcomeScreen({
  navigation,
}: NativeStackScreenProps<SignInRoutes, 'Welcome'>): ReactElement {
  const {t} = useTranslation('auth');
  const {t: common} = useTranslation();
  const language = useLanguage();
  const forcedOut = useSession(state => state.endedBy === 'forced');
  const country = useSignInCountry(state => state.country);
  const [text, setText] = useState('');
  const [checked, setChecked] = useState(false);
  const reading = readIdentifier(text, country);

  const start = useMutation({
    mutationFn: async ({identifier, method}: {identifier: string; method: Method}) => {
      if (method === 'passkey') return signInWithPasskey(identifier);
      await requestCode(identifier);
      navigation.navigate('Code', {identifier});
      return 'done';
    },
  });

  function submit(method: Method): void {
    setChecked(true);
    if (!reading.ok || start.isPending) return;
    useSignInCountry.setState({country: countryOfNumber(reading.identifier) ?? country});
    start.mutate({identifier: reading.identifier, method});
  }

  function edit(typed: string): void {
    setText(typed);
    setChecked(false);
    if (!start.isPending) start.reset();
  }

  const refusedHere = isProblem(start.error, 'invalid_identifier', 'channel_unavailable');

  const limited = isProblem(start.error, 'rate_limited') ? start.variables : undefined;

  function identifierError(): string | undefined {
    if (refusedHere) return errorText(start.error);
    if (!checked || reading.ok || reading.reason === 'needsCountry') return undefined;
    if (reading.reason === 'outdated')
      return t('welcome.suggestion', {phone: phoneToText(reading.suggestion)});
    return t(reading.reason === 'missing' ? 'welcome.missing' : 'problems.invalid_identifier');
  }

  const passkeyAddress = passkeys.betterAddress();
  const pending = start.isPending ? start.variables.method : null;
  return (
    <Screen>
      <View className="grow justify-center gap-4 pt-2">
        <Wordmark />
        <Text variant="title" className="text-center">
          {t('welcome.title')}
        </Text>
        {forcedOut && <Notice tone="warning" message={t('welcome.signedOut')} />}
        <Card className="gap-3">
          <CountryPicker
            label={t('welcome.country')}
            value={country}
            onChange={chosen => useSignInCountry.setState({country: chosen})}
            error={
              checked && !reading.ok && reading.reason === 'needsCountry'
                ? t('welcome.needsCountry')
                : null
            }
          />
          <TextField
            label={t('welcome.identifier')}
            hint={t('welcome.hint')}
            value={text}
            onChange={edit}
            error={identifierError()}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={254}
            enterKeyHint="go"
            onSubmitEditing={() => submit('code')}
          />
          {!refusedHere && (
            <ErrorNotice
              error={start.error}
              onRetry={() => submit(start.variables?.method ?? 'code')}
            />
          )}
          {limited && (
            <>
              <Notice
                message={t('welcome.limited')}
                action={{
                  label: t('welcome.haveCode'),
                  onPress: () => navigation.navigate('Code', {identifier: limited.identifier}),
                }}
              />
              <SupportContact />
            </>
          )}
          {start.data === 'failed' &&
            (passkeyAddress ? (
              <PasskeyAddressNotice address={passkeyAddress} />
            ) : (
              <Notice tone="danger" message={t('problems.bad_passkey')} />
            ))}
          <Button
            label={common('continue')}
            loading={pending === 'code'}
            onPress={() => submit('code')}
          />
          {passkeys.supported() && (
            <Button
              label={t('welcome.passkey')}
              variant="ghost"
              size="pill"
              icon={KeyRound}
              loading={pending === 'passkey'}
              onPress={() => submit('passkey')}
            />
          )}
        </Card>
        <View className="items-center">
          <Chips
            label={t('welcome.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={setLanguage}
          />
        </View>
      </View>
    </Screen>
  );
}
