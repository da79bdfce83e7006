export { Badge } from './Badge';
export { type Action, Banner } from './Banner';
export { BelowTheFold } from './BelowTheFold';
export { Button, type ButtonVariant, IconButton, RoundButton } from './Button';
export { Card } from './Card';
export { Chip } from './Chip';
export { DateField } from './DateField';
export { UNREADABLE_DATE } from './DateField.types';
export { type Choice, choose, confirm, DialogHost } from './Dialog';
export { EmptyState, Loading } from './EmptyState';
export { Field } from './Field';
export { Icon, type IconName } from './Icon';
export { Page } from './Page';
export { View, type ViewProps } from './plain';
export { CheckRow, Row } from './Row';
export { Segmented } from './Segmented';
export { type Option, Select } from './Select';
export { Sheet } from './Sheet';
export { Text } from './Text';
export { TextField, type TextFieldProps } from './TextField';
export {
  hideToast,
  showToast,
  type Toast,
  ToastHost,
  ToastPlace,
  useOwnToastPlaces,
  useToastAboveKeyboard,
} from './Toast';
export { Touchable } from './Touchable';
