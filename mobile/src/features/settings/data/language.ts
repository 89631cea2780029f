import type {Language} from '@amps/core';
import {api} from '@api';
import {setLanguage} from '@i18n';
import {currentUser} from '@store/session';

/** The app changes at once, offline too. The server's copy only words what the server writes. */
export async function chooseLanguage(language: Language): Promise<void> {
  setLanguage(language);
  const {displayName, handle, country} = currentUser() ?? {};
  await api.put('/me', {displayName, handle, country, language}).catch(() => undefined);
}
