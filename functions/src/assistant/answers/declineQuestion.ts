import { answerHelp } from './answerHelp';
import type { AnswerContext, Reply } from './reply';

export function declineQuestion(context: AnswerContext): Reply {
  return [context.t('answers.help.unsupported'), ...answerHelp(context)];
}

export function declineUnclearDate({ t }: AnswerContext): Reply {
  return [t('answers.help.unclearDate')];
}

export function declineUnknownDocument({ t }: AnswerContext): Reply {
  return [t('answers.help.unknownDocument')];
}
