export {api} from './client';
export {ApiError, isProblem, isRefusal} from './errors';
export {errorText, problemText} from './messages';
export {mapPages, queryClient, usePagedQuery, type Pages} from './queries';
export {checkServerMode, useSandbox} from './sandbox';
export {keepSocketConnected, socket, useSocketConnect, useSocketEvent} from './socket';
export {serverUrl, useServerTrouble} from './transport';
