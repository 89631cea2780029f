import {ConfirmHost} from '@components/ui/Confirm';
import '@i18n';
import {permissions} from '@services/permissions';
import {writeRow, type Row} from '@services/outbox/rows';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {phone} from '../../../test/phone';
import {PhotoField} from '.';
import {sweepPhotos} from './data/photos';

async function chooseFromLibrary() {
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
  const onChange = await chooseFromLibrary();
  await waitFor(() => expect(onChange).toHaveBeenCalledTimes(1));
  const [{id}] = onChange.mock.calls[0];
  expect([...phone.files.keys()].some(path => path.endsWith(id))).toBe(true);
});

const keptPhotos = () =>
  [...phone.files.keys()].flatMap(path => path.match(/(?<=\/picked\/).*/) ?? []);

const queue = (id: string) => writeRow('someone', {id: 'item', payload: {photo: {id}}} as Row);

it('deletes a photo that is replaced, and one that is left in a closed form', async () => {
  const onChange = await chooseFromLibrary();
  await waitFor(() => expect(onChange).toHaveBeenCalledTimes(1));
  phone.device.photos = [Buffer.from('a better photo')];
  fireEvent.press(screen.getByRole('button', {name: 'Add photo'}));
  fireEvent.press(await screen.findByText('Choose from gallery'));
  await waitFor(() => expect(keptPhotos()).toEqual([onChange.mock.calls[1][0].id]));

  screen.unmount();
  await waitFor(() => expect(keptPhotos()).toEqual([]));
});

it('sweeps away stray photos, but not one that any user’s outbox holds', async () => {
  for (const id of ['queued.jpg', 'stray.jpg'])
    phone.files.set(`/phone/documents/picked/${id}`, Buffer.from('a photo'));
  await queue('queued.jpg');
  await sweepPhotos();
  expect(keptPhotos()).toEqual(['queued.jpg']);
});

it('explains a denied permission, and offers the settings', async () => {
  const openSettings = jest.spyOn(
    permissions as {openSettings: () => Promise<void>},
    'openSettings',
  );
  phone.device.denied.add('photos');
  const onChange = await chooseFromLibrary();

  await screen.findByText('Allow access to your photos');
  fireEvent.press(screen.getByText('Open settings'));

  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect(onChange).not.toHaveBeenCalled();
});
