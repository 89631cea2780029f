/** A web address, without the punctuation of the sentence around it. */
export const LINK_PATTERN = /\b(?:https?:\/\/|www\.)[^\s<>"]*[^\s<>".,;:!?')\]]/i;

export function linkAddress(link: string): string {
  // Keyboards capitalise the first letter, and Android matches schemes by case.
  return /^www\./i.test(link) ? `https://${link}` : link.replace(/^\w+/, s => s.toLowerCase());
}
