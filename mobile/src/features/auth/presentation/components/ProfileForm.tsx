import {
  countryOf,
  isCountryCode,
  profileRequestSchema,
  type ProfileRequest,
  type User,
} from '@amps/core';
import {api, errorText, isProblem} from '@api';
import {FormCountry, FormText, useLeaveGuard, useZodForm} from '@components/form';
import {Button, Card, ErrorNotice} from '@components/ui';
import {PhotoField, saveProfilePhoto, type LocalPhoto} from '@features/media';
import {currentLanguage} from '@i18n';
import {currentUser, setUser} from '@store/session';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSignInCountry} from '../../data/signIn';

interface ProfileFormProps {
  submitLabel: string;
  onSaved?: () => void;
}

/** Creates the profile, or edits the one that the user has. */
export function ProfileForm({submitLabel, onSaved}: ProfileFormProps): ReactElement {
  const {t} = useTranslation('auth');
  const user = currentUser();
  const form = useZodForm(
    profileRequestSchema,
    {
      displayName: user?.displayName ?? '',
      handle: user?.handle ?? '',
      country: user?.country ?? useSignInCountry.getState().country ?? '',
    },
    {handle: t('profile.handleRule')},
  );
  // Undefined leaves the photo as it is; null removes it.
  const [photo, setPhoto] = useState<LocalPhoto | null>();
  const leave = useLeaveGuard(form.formState.isDirty || photo !== undefined);
  const country = form.watch('country');

  const save = useMutation({
    mutationFn: async (profile: ProfileRequest): Promise<User> => {
      const saved = await api.put<User>('/me', {...profile, language: currentLanguage()});
      return photo === undefined ? saved : {...saved, photoUrl: await saveProfilePhoto(photo)};
    },
    onSuccess: saved => {
      setUser(saved);
      if (onSaved) leave(onSaved);
    },
    onError: error => {
      if (isProblem(error, 'handle_taken'))
        form.setError('handle', {message: errorText(error)}, {shouldFocus: true});
    },
  });
  const submit = form.handleSubmit(profile => save.mutate(profile));

  return (
    <>
      <Card className="gap-4">
        <FormText
          control={form.control}
          name="displayName"
          label={t('profile.name')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('handle')}
        />
        <FormText
          control={form.control}
          name="handle"
          label={t('profile.handle')}
          hint={t('profile.handleHint')}
          prefix="@"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormCountry
          control={form.control}
          name="country"
          label={t('profile.country')}
          hint={
            isCountryCode(country)
              ? t('profile.currency', {currency: countryOf(country).currency})
              : undefined
          }
        />
        <PhotoField
          shape="round"
          label={t('profile.photo')}
          value={photo === undefined ? (user?.photoUrl ?? null) : photo}
          onChange={setPhoto}
        />
      </Card>
      {!isProblem(save.error, 'handle_taken') && <ErrorNotice error={save.error} />}
      <Button label={submitLabel} loading={save.isPending} onPress={submit} />
    </>
  );
}
