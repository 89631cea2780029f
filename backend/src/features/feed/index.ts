import type {Feature} from '../../platform/feature';
import {eraseFollows} from './follows';
import {erasePosts} from './posts';
import {feedRoutes} from './routes';

export const feed: Feature = {
  name: 'feed',
  routes: feedRoutes,
  async eraseAccount(_ctx, tx, userId) {
    await erasePosts(tx, userId);
    await eraseFollows(tx, userId);
  },
};
