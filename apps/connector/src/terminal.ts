import { createInterface, type Interface } from 'node:readline';
import { Problem } from './problem';

export interface Terminal {
  say(line: string): void;
  warn(line: string): void;
  ask(question: string): Promise<string>;
}

/** Names from Tally can hold line breaks and other control characters. */
function oneLine(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

export function openTerminal(): Terminal & { close(): void } {
  let input: Interface | undefined;
  let answers: AsyncIterator<string> | undefined;
  return {
    say: (line) => process.stdout.write(`${oneLine(line)}\n`),
    warn: (line) => process.stderr.write(`${oneLine(line)}\n`),
    async ask(question) {
      input ??= createInterface({ input: process.stdin });
      // Unlike `question()`, the iterator keeps lines that are pasted or piped in ahead of their prompt.
      answers ??= input[Symbol.asyncIterator]();
      process.stdout.write(`${question} `);
      const answer = await answers.next();
      if (answer.done) throw new Problem('The answers ended early, so nothing was saved.', 'Run setup again.');
      return answer.value.trim();
    },
    close: () => input?.close(),
  };
}
