import type { AnswerContext, Reply } from './reply';

const HELP_TOPICS = ['readiness', 'expiry', 'document', 'seaTime', 'voyages'] as const;

export function answerHelp({ t }: AnswerContext): Reply {
  const items = HELP_TOPICS.map((topic) => t(`answers.help.${topic}`));
  return [{ heading: t('answers.help.heading'), items }];
}

export function answerThanks({ t }: AnswerContext): Reply {
  return [t('answers.help.thanks')];
}
