import {ConfirmHost} from '@components/ui/Confirm';
import '@i18n';
import {permissions} from '@services/permissions';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {phone} from '../../../test/phone';
import {PhotoField} from '.';

async function pickFromGallery() {
  const onChange = jest.fn();
  render(
    <SafeAreaProvider>
      <QueryClientProvider client={new QueryClient()}>
        <PhotoField label="Receipt" value={null} onChange={onChange} />
        <ConfirmHost />
      </QueryClientProvider>
    </SafeAreaProvider>,
  );
  fireEvent.press(await screen.findByRole('button', {name: 'Add photo'}));
  fireEvent.press(await screen.findByText('Choose from gallery'));
  return onChange;
}

beforeEach(() => {
  phone.reset();
  phone.device.photos = [Buffer.from('a photo')];
});

it('hands the form a photo that is kept on the phone', async () => {
  const onChange = await pickFromGallery();
  await waitFor(() => expect(onChange).toHaveBeenCalledTimes(1));
  const [{id}] = onChange.mock.calls[0];
  expect([...phone.files.keys()].some(path => path.endsWith(id))).toBe(true);
});

it('explains a denied permission, and offers the settings', async () => {
  const openSettings = jest.spyOn(
    permissions as {openSettings: () => Promise<void>},
    'openSettings',
  );
  phone.device.denied.add('photos');
  const onChange = await pickFromGallery();

  await screen.findByText('Allow access to your photos');
  fireEvent.press(screen.getByText('Open settings'));

  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect(onChange).not.toHaveBeenCalled();
});
