import {isDeepStrictEqual} from 'node:util';
import {z} from 'zod';
import {connectLanguageModel} from '../../connectors/language-model';
import {perContext, type Context} from '../../platform/context';
import {readSettings} from '../../platform/settings';
import type {Intent, Setting} from './intent';
import {interpret} from './interpreter';
import {askModel} from './model';

const settingsSchema = z.object({
  AMPS_MODEL_URL: z
    .url({protocol: /^https?$/, error: 'must be an http or https address'})
    .optional(),
  AMPS_MODEL_KEY: z.string().optional(),
});

export function assistantSettings(): typeof settingsSchema {
  return settingsSchema;
}

const modelOf = perContext(ctx => {
  const {AMPS_MODEL_URL: url, AMPS_MODEL_KEY: apiKey} = readSettings(assistantSettings, ctx.config);
  return url === undefined ? null : connectLanguageModel({url, apiKey});
});

/** Asks the operator's model, where there is one; otherwise, or if it fails, the interpreter. */
export async function understand(
  ctx: Context,
  text: string,
  setting: Setting,
  previous: Intent | null,
): Promise<Intent> {
  const byRule = interpret(text, setting, previous);
  const model = modelOf(ctx);
  // The model is not shown the conversation, so it could not read a follow-up.
  const isFollowUp = (): boolean => !isDeepStrictEqual(byRule, interpret(text, setting, null));
  if (!model || byRule.tool === 'decline_transfer' || isFollowUp()) return byRule;
  try {
    return await askModel(model, text, setting);
  } catch (error) {
    // A parser's message may quote the user's request.
    const {name, message} = error as Error;
    const cause = error instanceof SyntaxError || error instanceof z.ZodError ? name : message;
    ctx.log.warn({cause}, 'the model failed, so the interpreter answered');
    return byRule;
  }
}
