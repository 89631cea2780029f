import {foldText, LANGUAGES, type Language} from '@amps/core';
import {wordSet} from './words';

const TELLING_WORDS: Record<Language, Set<string>> = {
  en: wordSet(`the my how what who which much this last month week year today invoice invoices bill
    draft for at and each sales expenses owes owe overdue send customers is are did have to please
    summarize spend hello can you money left best top pay`),
  fr: wordSet(`le la les mes mon ma je combien quel quels quelles quelle qui ce cette mois semaine
    annee facture factures facturer pour et de des du une ventes depenses benefice doit retard envoie
    envoyer est sont moi bonjour argent chacun resume meilleurs que reste fais hier aujourd`),
  sw: wordSet(`ya za wa kwa na yangu zangu wangu langu nini nani gani ngapi kiasi mwezi wiki mwaka
    huu hii leo jana ankara mauzo matumizi faida deni madeni wateja tuma andaa tengeneza tafadhali
    kila moja habari pesa naomba nionyeshe biashara zipi bora lipa bei jumla`),
};

/** The language that the text is written in; `usual` where the text does not show another. */
export function languageOf(text: string, usual: Language): Language {
  const words = foldText(text).split(/[^a-z]+/);
  const score = (language: Language): number =>
    words.filter(word => TELLING_WORDS[language].has(word)).length;
  return LANGUAGES.reduce((best, other) => (score(other) > score(best) ? other : best), usual);
}
