import type {Page, Post} from '@amps/core';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {launchApp} from '../../../test/app';
import {startSandbox, type Sandbox} from '../../../test/sandbox';

let sandbox: Sandbox;
beforeAll(async () => {
  sandbox = await startSandbox();
});
afterAll(() => sandbox.stop());

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', {name}));

it('posts, and finds an account to follow', async () => {
  const [ama, kofi] = await Promise.all([sandbox.signUp('ama'), sandbox.signUp('kofi')]);
  await launchApp(ama);
  fireEvent.press(screen.getByRole('tab', {name: 'Feed'}));
  await screen.findByText('Nothing here yet');

  await press('New post');
  fireEvent.changeText(await screen.findByLabelText('What is happening?'), 'Market day');
  await press('Publish');
  await screen.findByRole('button', {name: 'Delete post'});
  expect((await ama.request<Page<Post>>('GET', '/feed')).items).toMatchObject([
    {text: 'Market day'},
  ]);

  await press('Accounts to follow');
  fireEvent.changeText(await screen.findByLabelText('Handle or phone number'), '@Kofi');
  await press('Follow kofi');
  await waitFor(async () =>
    expect(await ama.request('GET', '/follows')).toMatchObject({items: [{id: kofi.user.id}]}),
  );
});
