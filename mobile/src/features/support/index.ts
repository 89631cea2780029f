export {SupportContact} from './SupportContact';
