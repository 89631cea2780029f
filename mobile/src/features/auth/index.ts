import type {AppFeature} from '@navigation/routes';
import {ProfileSync} from './presentation/components/ProfileSync';
import {SignOutFinisher} from './presentation/components/SignOutFinisher';

export {PasskeyAddressNotice} from './presentation/components/PasskeyAddressNotice';
export {ProfileForm} from './presentation/components/ProfileForm';
export {useSignOut} from './presentation/hooks/useSignOut';
export {ProfileSetupNavigator, SignInNavigator} from './presentation/navigators';

export const authFeature: AppFeature = {background: [ProfileSync, SignOutFinisher]};
