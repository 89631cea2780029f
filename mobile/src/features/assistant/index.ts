import type {AppFeature} from '@navigation/routes';
import {AssistantScreen} from './presentation/screens/AssistantScreen';

export const assistantFeature: AppFeature = {tab: {screen: AssistantScreen}};
