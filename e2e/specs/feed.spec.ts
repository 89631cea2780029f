import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {checkScreen, expect, openTab, test, type Account} from '../harness';

const everyWay = {dark: true, largeText: true};
const post = ({api}: Account, text: string) => api.post('/posts', {clientId: randomUUID(), text});

async function picture(background: string) {
  const buffer = await sharp({create: {width: 800, height: 600, channels: 3, background}})
    .png()
    .toBuffer();
  return {name: `${background}.png`, mimeType: 'image/png', buffer};
}

test('a reader follows a suggestion, hears of a new post, and likes it', async ({
  newUser,
  newAccount,
}) => {
  const ola = await newAccount({name: 'Ọlá Adéṣínà'});
  await post(ola, 'Fresh tomatoes today: ₦2,500 a basket, or GH₵ 20 in Accra. <b>Come early</b>');
  const {page} = await newUser({name: 'Kofi Boateng'});
  await openTab(page, 'Feed');
  const follow = page.getByRole('button', {name: 'Follow Ọlá Adéṣínà'});
  await expect(follow).toBeVisible();
  await checkScreen(page, 'feed-empty', everyWay);
  await follow.click();
  const posts = page.getByTestId('post');
  await expect(posts).toContainText(['<b>Come early</b>']);

  await post(ola, 'Sold out. Back tomorrow.');
  await page.getByRole('button', {name: 'Show new posts'}).click();
  await expect(posts).toContainText(['Sold out', 'Fresh tomatoes']);
  await posts.first().getByRole('button', {name: 'Like'}).click();
  await expect.poll(async () => (await ola.api.get('/feed')).items[0].likeCount).toBe(1);
  await expect(page.getByRole('button', {name: 'Remove like, 1 like'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Delete post'})).toHaveCount(0);
  await checkScreen(page, 'feed', everyWay);

  await page.getByRole('button', {name: 'Accounts to follow'}).click();
  await page.getByRole('textbox', {name: 'Handle or phone number'}).fill(ola.handle);
  const unfollow = page.getByRole('button', {name: /Following Ọlá/});
  await expect(unfollow).toBeVisible();
  await checkScreen(page, 'feed-accounts', everyWay);
  await unfollow.click();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
});

test('a business posts photos once though the reply is lost, then deletes the post', async ({
  newUser,
}) => {
  const {page, api} = await newUser();
  await api.post('/business', {name: 'Ama Fabrics', category: 'retail', invoicePrefix: 'INV'});
  await page.reload();
  await openTab(page, 'Feed');
  await page.getByRole('button', {name: 'New post'}).click();
  await page.getByRole('radio', {name: 'Ama Fabrics'}).click();
  await page.getByRole('textbox', {name: 'What is happening?'}).fill('New wax prints are in.');
  await page.getByRole('button', {name: /Add photos/}).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose from gallery'}).click();
  await (await chooser).setFiles(await Promise.all(['teal', 'orange', 'indigo'].map(picture)));
  await expect(page.getByRole('button', {name: 'Add photos (3 of 4)'})).toBeVisible();
  await checkScreen(page, 'feed-compose', everyWay);

  await page.route('**/posts', route => route.fetch().then(() => route.abort()), {times: 1});
  await page.getByRole('button', {name: 'Publish'}).click();
  await expect(page.getByRole('alert')).toContainText('Amps did not answer');
  await page.getByRole('button', {name: 'Publish'}).click();
  await expect(page.getByTestId('post')).toContainText([/Ama Fabrics.*New wax prints/]);
  await expect(page.getByTestId('post').locator('img')).toHaveCount(3);
  expect((await api.get('/feed')).items).toHaveLength(1);
  await checkScreen(page, 'feed-photos');

  await page.getByRole('button', {name: 'Delete post'}).click();
  await checkScreen(page, 'confirm', everyWay);
  await page.getByRole('button', {name: 'Delete', exact: true}).click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  expect((await api.get('/feed')).items).toEqual([]);
});

test('a draft is checked, kept offline, and not dropped without a question', async ({newUser}) => {
  const {page, context} = await newUser();
  await openTab(page, 'Feed');
  await page.getByRole('button', {name: 'New post'}).click();
  const text = page.getByRole('textbox', {name: 'What is happening?'});
  const publish = page.getByRole('button', {name: 'Publish'});
  await publish.click();
  await expect(page.getByRole('alert')).toHaveText('Write something or add a photo.');
  await text.fill('a'.repeat(1001));
  await expect(page.getByRole('alert')).toHaveText('1 character too many');

  await text.fill('Market day');
  await context.setOffline(true);
  await expect(publish).toBeDisabled();
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Keep editing'}).click();
  await expect(text).toHaveValue('Market day');
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Discard'}).click();
  await expect(page.getByRole('button', {name: 'New post'})).toBeDisabled();
});

test('older posts load as the reader scrolls, in French too', async ({newUser, newAccount}) => {
  const awa = await newAccount({name: 'Awa Diop', country: 'SN'});
  for (let number = 1; number <= 20; number++) await post(awa, `Arrivage ${number}.`);
  const {page, api} = await newUser({country: 'SN', language: 'fr'});
  await api.put(`/follows/${awa.id}`);
  await openTab(page, 'Feed');
  await page.getByText('Arrivage 20.').hover();
  await checkScreen(page, 'feed-fr');
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('Arrivage 1.')).toBeVisible({timeout: 500});
  }).toPass();
});
