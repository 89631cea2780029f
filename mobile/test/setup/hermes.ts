/** Takes away what Node has and Hermes lacks, so that code which leans on it fails here too. */
export function removeWhatHermesLacks(): void {
  const lacking: [owner: object, names: string[]][] = [
    [globalThis, ['crypto', 'structuredClone']],
    [Intl, ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter']],
    [Intl, ['Locale', 'supportedValuesOf']],
    [Intl.NumberFormat.prototype, ['formatToParts']],
    [Array.prototype, ['toSorted']],
    [Object, ['groupBy']],
    [Map, ['groupBy']],
  ];
  for (const [owner, names] of lacking) {
    for (const name of names) Reflect.deleteProperty(owner, name);
  }
}
