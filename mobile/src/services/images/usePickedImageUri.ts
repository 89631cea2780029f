import {useEffect, useState} from 'react';
import {images, type PickedImage} from '.';

/** An address for previewing a picked image; null until it is known, or if the copy is gone. */
export function usePickedImageUri(image: PickedImage | null | undefined): string | null {
  const [found, setFound] = useState<{id: string; uri: string}>();
  useEffect(() => {
    let current = true;
    if (image) {
      images.uri(image).then(
        uri => current && setFound(known => (known?.uri === uri ? known : {id: image.id, uri})),
        () => current && setFound(undefined),
      );
    }
    return () => {
      current = false;
    };
  }, [image]);
  return found && found.id === image?.id ? found.uri : null;
}
