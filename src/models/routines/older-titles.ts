import { msg } from '../words';

/** The titles in the Older look's starter routines that no picture suggests. Keys are stored. */
export const OLDER_TITLES = {
  'step-books': msg('Books and homework'),
  'clothes-ready': msg('Get tomorrow’s clothes ready'),
  read: msg('Read'),
};
