import type {RecordKind} from '@amps/core';
import type {AppFeature} from '@navigation/routes';
import {RecordSync} from './presentation/components/RecordSync';
import {RecordEditorScreen} from './presentation/screens/RecordEditorScreen';
import {RecordsScreen} from './presentation/screens/RecordsScreen';

declare module '@navigation/routes' {
  interface RouteParams {
    RecordEditor: {clientId?: string; kind?: RecordKind} | undefined;
  }
}

export const recordsFeature: AppFeature = {
  screens: {Records: RecordsScreen, RecordEditor: RecordEditorScreen},
  background: [RecordSync],
};
