import * as v from 'valibot';
import { EARLIEST_DAY } from './days';
import {
  amount,
  day,
  email,
  line,
  longText,
  optional,
  phone,
  required,
} from './fields';
import { amountAsTyped } from './money';
import { MAX_TAGS, MAX_TAG_LENGTH, splitTags } from './tags';

/** A client's fields, for the form and the importer alike. */
export const clientRules = today =>
  v.object({
    fullName: required(line, 'nameRequired'),
    preferredName: optional(line),
    dateOfBirth: optional(
      v.pipe(
        day,
        v.maxValue(today, 'birthInFuture'),
        v.minValue(EARLIEST_DAY, 'birthTooEarly'),
      ),
    ),
    phone: optional(phone),
    email: optional(email),
    emergencyName: optional(line),
    emergencyPhone: optional(phone),
    concern: optional(longText),
    defaultFee: optional(amount),
    tags: v.pipe(
      v.string(),
      v.transform(splitTags),
      v.maxLength(MAX_TAGS, 'tooManyTags'),
      v.everyItem(tag => tag.length <= MAX_TAG_LENGTH, 'tagTooLong'),
    ),
  });

export const BLANK_CLIENT = Object.fromEntries(
  Object.keys(clientRules(EARLIEST_DAY).entries).map(field => [field, '']),
);

/** A stored client, as the form's fields hold it. */
export const clientAsTyped = client => ({
  ...Object.fromEntries(
    Object.keys(BLANK_CLIENT).map(field => [field, client[field] ?? '']),
  ),
  defaultFee: amountAsTyped(client.defaultFee),
  tags: client.tags.join(', '),
});
