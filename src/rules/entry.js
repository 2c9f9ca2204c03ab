import * as v from 'valibot';
import { day, longText, required } from './fields';

export const entryRules = v.object({
  date: day,
  body: required(longText, 'entryRequired'),
});
