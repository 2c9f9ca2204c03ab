const differs = (a, b) => JSON.stringify(a) !== JSON.stringify(b);

/**
 * What to keep of a form's values, or null when nothing has changed. An edit
 * keeps only its changes, so that an old draft cannot undo newer ones.
 */
export function draftOf({ initial, editing }, values) {
  const changes = Object.entries(values).filter(([name, value]) =>
    differs(value, initial[name]),
  );
  if (changes.length === 0) {
    return null;
  }
  return editing
    ? { ...Object.fromEntries(changes), notesBefore: initial.notes }
    : values;
}

/** The values to go on from. A note can be saved from two screens, so both texts are kept. */
export function resume({ initial, typed }) {
  const { notesBefore = initial.notes, ...values } = { ...initial, ...typed };
  const overtaken =
    notesBefore !== initial.notes && !values.notes.includes(initial.notes);
  return overtaken
    ? { ...values, notes: `${initial.notes}\n\n${values.notes}` }
    : values;
}
