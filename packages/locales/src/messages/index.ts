import { errorMessages } from './errors';
import { noticeMessages } from './notices';
import { syncMessages } from './sync';
import { termMessages } from './terms';
import { validationMessages } from './validation';

export const catalogues = [
  errorMessages,
  noticeMessages,
  syncMessages,
  termMessages,
  validationMessages,
] as const;
