export {onSocketRequest} from './requests';
export {Sockets, type UserSocket} from './sockets';
