export {
  ChoiceField,
  ChoiceSheet,
  Chooser,
  SegmentsField,
  ToggleField,
} from './choiceFields';
export { DayField, TimeField } from './dateFields';
export { DeleteButton } from './DeleteButton';
export { DraftNotices, Footer, Form, FormPage, Question } from './Form';
export { AmountField, PasswordField, TextField } from './textFields';
