// Invented clinical text for the sample practices.
export const CONCERNS = [
  'Panic on the commute, and poor sleep.',
  'Low mood since being made redundant.',
  'Grief after a parent’s death last spring.',
  'Worry that crowds out work and rest.',
  'Arguments at home that go round in circles.',
  'Exhaustion, and dread on Sunday evenings.',
  'Checking rituals that take two hours a day.',
  'Avoids driving since a collision.',
];

export const NOTES = [
  'Two train journeys. Sleep about six hours.',
  'Agreed the exposure plan.',
  'A quieter week. Noticed the early signs and used the breathing exercise.',
  'Talked through the visit home. More anger than expected, and relief afterwards.',
  'Thought record done on four days. The theme is being found out.',
  'Arrived late and flat. Kept to practical things.',
  'Back at work three days a week. Wants to look at boundaries next.',
  'Reviewed goals. Two of three are met.',
];

export const ENTRIES = [
  '# First assessment\nReferred by the GP. Trouble began about eight months ago and is worst in the mornings.\n\n# Risk\nNo thoughts of self-harm. Good support from a sibling.',
  '# Formulation\nAvoidance brings quick relief and keeps the fear going.\n- Trigger: crowded places\n- Belief: “I will lose control”\n- Safety behaviour: sitting by the door',
  '# Exposure plan\n1. Stand on the platform for ten minutes\n2. One stop, off peak\n3. The whole journey with a friend',
  '# Review at session twelve\nTook the train twice this week without leaving early.\n- Keep the sleep diary\n- One rush-hour trip before Friday',
];
