import type {ShareOutcome} from '../sharing';

export interface Printing {
  /** Makes an A4 PDF called `name`.pdf and offers it. Images must be inlined as data URIs. */
  sharePdf(document: {html: string; name: string}): Promise<ShareOutcome>;
}
