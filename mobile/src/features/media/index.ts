import type {AppFeature} from '@navigation/routes';
import {PhotoSweeper} from './presentation/PhotoSweeper';

export {
  discardPhoto,
  localPhotoSchema,
  photoDataUri,
  saveProfilePhoto,
  uploadPhoto,
  type LocalPhoto,
} from './data/photos';
export {Photo} from './presentation/components/Photo';
export {PhotoField} from './presentation/components/PhotoField';
export {usePhotoPicker} from './presentation/hooks/usePhotoPicker';

export const mediaFeature: AppFeature = {background: [PhotoSweeper]};
