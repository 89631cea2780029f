import {z} from 'zod';
import {idSchema, instantSchema, languageSchema, pageSchema, textSchema} from './common';

export const assistantProblems = {assistant_limit: 429} as const;

export const ASSISTANT_DAILY_LIMIT = 30;
export const ASSISTANT_TEXT_MAX_LENGTH = 1000;

export const assistantRequestSchema = z.object({
  text: textSchema(ASSISTANT_TEXT_MAX_LENGTH).min(1),
  language: languageSchema.optional().describe('For the reply, where the text does not show one'),
  clientId: idSchema.optional().describe('Asking again with it returns the first reply, uncounted'),
});
export type AssistantRequest = z.infer<typeof assistantRequestSchema>;

/** An invoice for the editor to open. Proposing it saves nothing, not even the customer. */
export const proposalSchema = z.object({
  customerName: z.string(),
  items: z.array(
    z.object({description: z.string(), quantity: z.string(), unitPriceMinor: z.int()}),
  ),
  currency: z.string(),
  taxRatePct: z.string().optional(),
  dueDate: z.string().optional(),
});
export type Proposal = z.infer<typeof proposalSchema>;

export const assistantMessageSchema = z.object({
  id: z.string(),
  userId: z.string(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  proposal: proposalSchema.optional(),
  createdAt: instantSchema,
});
export type AssistantMessage = z.infer<typeof assistantMessageSchema>;

export const assistantReplySchema = assistantMessageSchema.extend({
  question: assistantMessageSchema,
  requestsLeft: z.int().describe("Until the user's midnight"),
});
export type AssistantReply = z.infer<typeof assistantReplySchema>;

export const assistantHistorySchema = pageSchema(assistantMessageSchema);
