import type {AppFeature} from '@navigation/routes';
import {ProfileSync} from './presentation/components/ProfileSync';

export {ProfileForm} from './presentation/components/ProfileForm';
export {useSignOut} from './presentation/hooks/useSignOut';
export {ProfileSetupNavigator, SignInNavigator} from './presentation/navigators';

export const authFeature: AppFeature = {background: [ProfileSync]};
