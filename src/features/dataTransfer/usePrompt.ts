import { useEffect, useRef, useState } from 'react';

/** Lets an async action wait for the user's answer. Unmounting answers `null`. */
export function usePrompt<Question, Answer>() {
  const [question, setQuestion] = useState<Question | null>(null);
  const resolveRef = useRef<(answer: Answer | null) => void>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      resolveRef.current?.(null);
    };
  }, []);

  async function requestAnswer(newQuestion: Question): Promise<Answer | null> {
    if (!isMountedRef.current) return null;
    setQuestion(newQuestion);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }

  function submitAnswer(answer: Answer | null) {
    setQuestion(null);
    resolveRef.current?.(answer);
  }

  return { question, requestAnswer, submitAnswer };
}
