import {useEffect} from 'react';
import {sweepPhotos} from '../data/photos';

export function PhotoSweeper(): null {
  useEffect(() => void sweepPhotos().catch(console.warn), []);
  return null;
}
