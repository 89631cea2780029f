export interface NumberStyle {
  decimalMark: '.' | ',';
  groupMark: string;
  symbolAfter: boolean;
}

// U+00A0 rather than the narrow U+202F, which many low-end phones have no glyph for.
const POINT: NumberStyle = {decimalMark: '.', groupMark: ',', symbolAfter: false};
const SPACED: NumberStyle = {decimalMark: ',', groupMark: '\u00a0', symbolAfter: true};
const DOTTED: NumberStyle = {decimalMark: ',', groupMark: '.', symbolAfter: true};
const SOUTH_AFRICAN: NumberStyle = {...SPACED, symbolAfter: false};

// Languages and locales that write a decimal comma, after CLDR. All others write a point.
const STYLES = new Map<string, NumberStyle>([
  ...styled(SPACED, 'fr pt ff kab shi tzm zgh bas dua ewo ksf nmg yav agq dyo kea'),
  ...styled(SPACED, 'bg cs et fi hu lt lv nb no pl ru sk sq sv uk'),
  ...styled(DOTTED, 'es de it nl da el hr id ro sl sr tr vi ln lu rn rw sg wo'),
  ...styled(DOTTED, 'fr-MA sw-CD pt-BR ar-DZ ar-LY ar-MA ar-MR ar-TN'),
  ...styled(SOUTH_AFRICAN, 'af en-ZA'),
]);

function styled(style: NumberStyle, tags: string): [string, NumberStyle][] {
  return tags.split(' ').map(tag => [tag, style]);
}

export function localeOf(language: string, country: string): string {
  return `${language}-${country}`;
}

/** Takes BCP 47 and POSIX tags alike: `fr`, `en-ZA`, `ar-Arab-TN-u-nu-latn`, `fr_SN.UTF-8`. */
export function numberStyleOf(locale: string): NumberStyle {
  const [, language = '', region = ''] =
    /^([a-z]*)(?:[-_][a-z]{4})?(?:[-_]([a-z]{2})(?![a-z]))?/.exec(locale.toLowerCase()) ?? [];
  return STYLES.get(localeOf(language, region.toUpperCase())) ?? STYLES.get(language) ?? POINT;
}

export function decimalMarkOf(locale: string): '.' | ',' {
  return numberStyleOf(locale).decimalMark;
}
