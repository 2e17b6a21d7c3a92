export { ActionSheet, type SheetAction } from './ActionSheet';
export { Badge } from './Badge';
export { Button, ButtonRow } from './Button';
export { Card, HeroCard } from './Card';
export { Chip, ChipRow } from './Chip';
export { ConfirmSheet } from './ConfirmSheet';
export { DateField } from './DateField';
export { DeletedState, EmptyState, ErrorState, NotAllowedState } from './EmptyState';
export { Field, FieldButton, FieldRow } from './Field';
export { FilterChip } from './FilterChip';
export {
  FormMoneyField,
  FormPasswordField,
  FormPercentageField,
  FormTextField,
} from './FormFields';
export { HeroFigure } from './HeroFigure';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { Keypad } from './Keypad';
export { KeyValueRow } from './KeyValueRow';
export { ListRow, MenuRow } from './ListRow';
export { MoneyField } from './MoneyField';
export { Notice } from './Notice';
export { OptionField } from './OptionField';
export type { Option } from './options';
export { OptionSheet } from './OptionSheet';
export { memoByValue } from './memoByValue';
export { PagedList } from './PagedList';
export { PressableArea } from './PressableArea';
export { ProgressBar } from './ProgressBar';
export { QueryScreen } from './QueryScreen';
export { QueryState } from './QueryState';
export { Screen } from './Screen';
export { SearchField } from './SearchField';
export { Section, SectionHeader } from './Section';
export { SegmentedControl } from './SegmentedControl';
export { SelectField } from './SelectField';
export { Sheet, type SheetControlProps } from './Sheet';
export { LoadingState, Skeleton, SkeletonRows } from './Skeleton';
export { StackHeader } from './StackHeader';
export { StatTile, StatTileRow } from './StatTile';
export { TabHeader } from './TabHeader';
export { Text } from './Text';
export { PercentageField, TextField } from './TextField';
export { TextLink } from './TextLink';
export { ThemeScope, useTheme } from './ThemeScope';
export { useToast } from './Toast';
export { CheckboxRow, SwitchRow } from './ToggleRows';
export type { StatusTone, TextTone } from './tones';
export { useDisclosure } from './useDisclosure';
export { useGoBack } from './useGoBack';
export { useLeaveGuard } from './useLeaveGuard';
export { useIsNarrowWindow, useIsShortWindow } from './windowSize';
