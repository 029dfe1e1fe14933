/** A refusal that the app shows as is: `message` says what happened and `advice` what to do. */
export class UserError extends Error {
  readonly advice: string | undefined;

  constructor(message: string, advice?: string) {
    super(message);
    this.name = 'UserError';
    this.advice = advice;
  }
}
