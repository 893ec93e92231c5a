import type { AuthenticationOutcome, Authenticator } from '@dockleaf/core/platform/authenticator';

export interface FakeAuthenticator extends Authenticator {
  /** The message of every prompt so far. */
  promptMessages: string[];
  /** Settles the pending prompt. An `Error` rejects it. */
  answerPrompt(answer: AuthenticationOutcome | Error): void;
}

/** A prompt stays pending until it is answered, or until the next prompt cancels it. */
export function createFakeAuthenticator(): FakeAuthenticator {
  const promptMessages: string[] = [];
  let settlePrompt: FakeAuthenticator['answerPrompt'] | null = null;
  return {
    promptMessages,
    authenticateOwner(promptMessage) {
      settlePrompt?.('cancelled');
      promptMessages.push(promptMessage);
      return new Promise((resolve, reject) => {
        settlePrompt = (answer) => (answer instanceof Error ? reject(answer) : resolve(answer));
      });
    },
    answerPrompt(answer) {
      if (!settlePrompt) throw new Error(`No prompt is pending for answer "${answer}"`);
      settlePrompt(answer);
      settlePrompt = null;
    },
  };
}
