import { backup } from './backup';
import { clientField, clients, entries, search } from './clients';
import { action, drafts, form, state, things } from './common';
import { failure } from './failure';
import { attachments, exporting, pdf } from './files';
import { importing } from './import';
import { invalid } from './invalid';
import { lock } from './lock';
import { payments } from './payments';
import { calendar, sessions, today } from './sessions';
import { about, settings } from './settings';

export const en = {
  about,
  action,
  attachments,
  backup,
  calendar,
  clientField,
  clients,
  drafts,
  entries,
  export: exporting,
  failure,
  form,
  import: importing,
  invalid,
  lock,
  payments,
  pdf,
  search,
  sessions,
  settings,
  state,
  things,
  today,
};
