export { ChipsField } from "./ChipsField";
export { ChoiceField } from "./ChoiceField";
export { DateField } from "./DateField";
export { FieldError } from "./Field";
export { SearchField } from "./SearchField";
export { TextField } from "./TextField";
