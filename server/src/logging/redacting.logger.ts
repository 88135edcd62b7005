import { ConsoleLogger } from '@nestjs/common';
import { describeError } from './describe-error.js';

type PrintArguments = Parameters<ConsoleLogger['printMessages']>;

/** Redacts every logged `Error`, including those that the framework logs itself. */
export class RedactingLogger extends ConsoleLogger {
  protected override printMessages(...[messages, ...otherArguments]: PrintArguments): void {
    const redactedMessages = messages.map((message) =>
      message instanceof Error ? describeError(message) : message,
    );
    super.printMessages(redactedMessages, ...otherArguments);
  }
}
