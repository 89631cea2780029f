import type {AppFeature} from '@navigation/routes';
import {SecurityNotices} from './presentation/components/SecurityNotices';
import {ChangePinScreen} from './presentation/screens/ChangePinScreen';
import {DeleteAccountScreen} from './presentation/screens/DeleteAccountScreen';
import {DevicesScreen} from './presentation/screens/DevicesScreen';
import {EditProfileScreen} from './presentation/screens/EditProfileScreen';
import {PasskeysScreen} from './presentation/screens/PasskeysScreen';
import {ResetPinScreen} from './presentation/screens/ResetPinScreen';
import {SettingsScreen} from './presentation/screens/SettingsScreen';

declare module '@navigation/routes' {
  interface RouteParams {
    EditProfile: undefined;
    ChangePin: undefined;
    ResetPin: undefined;
    Passkeys: undefined;
    Devices: undefined;
    DeleteAccount: undefined;
  }
}

export const settingsFeature: AppFeature = {
  screens: {
    Settings: SettingsScreen,
    EditProfile: EditProfileScreen,
    ChangePin: ChangePinScreen,
    ResetPin: ResetPinScreen,
    Passkeys: PasskeysScreen,
    Devices: DevicesScreen,
    DeleteAccount: DeleteAccountScreen,
  },
  background: [SecurityNotices],
};
