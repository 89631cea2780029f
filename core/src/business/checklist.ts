import type {Business} from '../api/business';

const TEXT_STEPS = ['name', 'category', 'contactPhone', 'taxId', 'registrationNumber'] as const;

export type ChecklistField = (typeof TEXT_STEPS)[number] | 'registrationStatus';

export interface Checklist {
  complete: boolean;
  steps: {field: ChecklistField; done: boolean}[];
}

export function formalizationChecklist(business: Pick<Business, ChecklistField>): Checklist {
  const steps: Checklist['steps'] = [
    ...TEXT_STEPS.map(field => ({field, done: Boolean(business[field]?.trim())})),
    {field: 'registrationStatus', done: business.registrationStatus === 'registered'},
  ];
  return {complete: steps.every(step => step.done), steps};
}
