export { ChoiceField, ChoiceInput } from './ChoiceField';
export { DateField, DateInput } from './DateField';
export { bound, Field } from './Field';
export { FormSheet, SubmitBar, useAskBeforeLeaving } from './FormSheet';
export { PickerField, PickerInput, PickerList, PickerSheet } from './PickerField';
export { SwitchField, SwitchInput } from './SwitchField';
export { TagsField } from './TagsField';
export { TextBox, TextField } from './TextField';
