import { errorMessages } from './errors';
import { noticeMessages } from './notices';
import { termMessages } from './terms';
import { validationMessages } from './validation';

export const catalogues = [
  errorMessages,
  noticeMessages,
  termMessages,
  validationMessages,
] as const;
