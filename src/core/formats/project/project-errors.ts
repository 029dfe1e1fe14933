import { UserError } from '../../runtime/user-error';

export const CANNOT_OPEN_MESSAGE = "Can't open this project";

const REFUSAL_ADVICE = {
  damaged: 'The file is damaged or incomplete. Share the project again and open the new file.',
  unknownVersion: 'It was saved by a different version of the app. Update the app and try again.',
  tooLarge: 'It is larger or more deeply nested than the app can open.',
};

/** `detail` names the technical cause, for tests and bug reports. */
export class ProjectFileError extends UserError {
  readonly detail: string;

  constructor(reason: keyof typeof REFUSAL_ADVICE, detail: string) {
    super(CANNOT_OPEN_MESSAGE, REFUSAL_ADVICE[reason]);
    this.detail = detail;
  }
}
