import { errorMessages } from './errors';
import { noticeMessages } from './notices';
import { syncMessages } from './sync';
import { publicPageMessages } from './public-pages';
import { termMessages } from './terms';
import { validationMessages } from './validation';

export const catalogues = [
  errorMessages,
  noticeMessages,
  syncMessages,
  publicPageMessages,
  termMessages,
  validationMessages,
] as const;
