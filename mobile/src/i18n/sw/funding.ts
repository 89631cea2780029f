import type {funding as english} from '../en/funding';

export const funding: typeof english = {problems: {}};
