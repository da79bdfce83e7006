export { Badge } from './Badge';
export { type Action, Banner } from './Banner';
export { BelowTheFold } from './layout/BelowTheFold';
export { Button, type ButtonVariant, IconButton, RoundButton } from './controls/Button';
export { Card } from './layout/Card';
export { Chip } from './controls/Chip';
export { DateField } from './fields/DateField';
export { UNREADABLE_DATE } from './fields/DateField.types';
export { type Choice, choose, confirm, DialogHost } from './overlays/Dialog';
export { EmptyState, Loading } from './layout/EmptyState';
export { Field } from './fields/Field';
export { Icon, type IconName } from './base/Icon';
export { Page } from './layout/Page';
export { View, type ViewProps } from './base/plain';
export { CheckRow, Row } from './controls/Row';
export { Segmented } from './controls/Segmented';
export { type Option, Select } from './fields/Select';
export { Sheet } from './overlays/Sheet';
export { Text } from './base/Text';
export { SearchField } from './fields/SearchField';
export { TextField, type TextFieldProps } from './fields/TextField';
export {
  hideToast,
  showToast,
  type Toast,
  ToastHost,
  ToastPlace,
  useOwnToastPlaces,
  useToastAboveKeyboard,
} from './overlays/Toast';
export { Touchable } from './controls/Touchable';
