/** Moment's own Swahili says "since five minutes" where it means "five minutes ago". */
export const SWAHILI_AGES = {
  past: '%s',
  s: 'hivi punde',
  m: 'dakika 1 iliyopita',
  mm: 'dakika %d zilizopita',
  h: 'saa 1 iliyopita',
  hh: 'saa %d zilizopita',
  d: 'siku 1 iliyopita',
  dd: 'siku %d zilizopita',
  M: 'mwezi 1 uliopita',
  MM: 'miezi %d iliyopita',
  y: 'mwaka 1 uliopita',
  yy: 'miaka %d iliyopita',
};
