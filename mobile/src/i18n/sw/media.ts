import type {media as english} from '../en/media';

export const media: typeof english = {
  add: 'Ongeza picha',
  change: 'Badilisha picha',
  remove: 'Ondoa picha',
  view: 'Tazama: {{label}}',
  sheetTitle: 'Ongeza picha',
  library: 'Chagua kwenye matunzio',
  camera: 'Piga picha',
  zoomIn: 'Kuza',
  zoomOut: 'Punguza',
  loadAgain: '{{label}} haikupakia. Jaribu tena',
  notLoaded: 'Picha kamili haikupakia. Angalia mtandao wako.',
  denied: {
    library: {
      title: 'Ruhusu ufikiaji wa picha zako',
      message:
        'Amps huona picha unazochagua tu. Ili kuongeza picha, ruhusu Picha kwa Amps kwenye mipangilio ya simu.',
    },
    camera: {
      title: 'Ruhusu kamera',
      message: 'Ili kupiga picha, ruhusu Kamera kwa Amps kwenye mipangilio ya simu.',
    },
    openSettings: 'Fungua mipangilio',
    notNow: 'Si sasa',
  },
  problems: {
    not_an_image: 'Faili hiyo si picha tunayoweza kusoma. Chagua JPEG, PNG au WebP.',
    image_too_large: 'Picha hiyo inazidi MB 10. Chagua ndogo zaidi.',
    image_too_many_pixels: 'Picha hiyo ni pana au ndefu mno. Chagua ndogo zaidi.',
    image_unavailable: 'Picha hiyo haipatikani tena. Iongeze upya.',
    image_quota: 'Umeongeza picha nyingi mno leo. Jaribu tena baadaye.',
  },
};
