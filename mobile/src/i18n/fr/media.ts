import type {media as english} from '../en/media';

export const media: typeof english = {
  add: 'Ajouter une photo',
  change: 'Changer la photo',
  remove: 'Retirer la photo',
  view: 'Voir : {{label}}',
  sheetTitle: 'Ajouter une photo',
  library: 'Choisir dans la galerie',
  camera: 'Prendre une photo',
  zoomIn: 'Agrandir',
  zoomOut: 'Réduire',
  loadAgain: '{{label}} : échec du chargement. Réessayer',
  notLoaded: 'La photo entière n’a pas pu être chargée. Vérifiez votre connexion.',
  denied: {
    library: {
      title: 'Autorisez l’accès à vos photos',
      message:
        'Amps ne voit que les photos que vous choisissez. Pour en ajouter une, autorisez Photos pour Amps dans les réglages du téléphone.',
    },
    camera: {
      title: 'Autorisez l’appareil photo',
      message:
        'Pour prendre une photo, autorisez l’appareil photo pour Amps dans les réglages du téléphone.',
    },
    openSettings: 'Ouvrir les réglages',
    notNow: 'Plus tard',
  },
  problems: {
    not_an_image: 'Ce fichier n’est pas une photo lisible. Choisissez un JPEG, un PNG ou un WebP.',
    image_too_large: 'Cette photo dépasse 10 Mo. Choisissez-en une plus légère.',
    image_too_many_pixels:
      'Cette photo est trop large ou trop haute. Choisissez-en une plus petite.',
    image_unavailable: 'Cette photo n’est plus disponible. Ajoutez-la de nouveau.',
    image_quota: 'Vous avez ajouté trop de photos aujourd’hui. Réessayez plus tard.',
  },
};
