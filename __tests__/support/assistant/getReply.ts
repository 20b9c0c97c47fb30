import { answerQuestion } from '../../../functions/src/assistant/answerQuestion';
import { buildAssistantRequest } from './assistantRequests';

export function getReply(question, options) {
  return answerQuestion(buildAssistantRequest(question, options)).text;
}
