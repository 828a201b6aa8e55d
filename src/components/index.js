export { DocumentIllustration } from './artwork/DocumentIllustration';
export { Logo } from './artwork/Logo';
export { Button } from './buttons/Button';
export { ChoiceChip } from './buttons/ChoiceChip';
export { IconButton } from './buttons/IconButton';
export { OnlineButton } from './buttons/OnlineButton';
export { RetryButton } from './buttons/RetryButton';
export { SegmentedControl } from './buttons/SegmentedControl';
export { SubmitButton } from './buttons/SubmitButton';
export { TextButton } from './buttons/TextButton';
export { Touchable } from './buttons/Touchable';
export { Avatar } from './display/Avatar';
export { Chip } from './display/Chip';
export { DetailRow } from './display/DetailRow';
export { Chevron, Icon, iconFontAssets } from './display/Icon';
export { IconTile } from './display/IconTile';
export { ListRow } from './display/ListRow';
export { NumberedSteps } from './display/NumberedSteps';
export { PagedList } from './display/PagedList';
export { Timeline } from './display/Timeline';
export { EmptyListCard } from './feedback/EmptyListCard';
export { EmptyState } from './feedback/EmptyState';
export { ErrorBoundary } from './feedback/ErrorBoundary';
export { ErrorNotice } from './feedback/ErrorNotice';
export { FadeIn } from './feedback/FadeIn';
export { FooterHint } from './feedback/FooterHint';
export { ErrorState, OfflineState } from './feedback/LoadFailureStates';
export { Notice } from './feedback/Notice';
export { NoticeCard } from './feedback/NoticeCard';
export { CanEditOfflineContext, OfflineBanner } from './feedback/OfflineBanner';
export { ProgressBar } from './feedback/ProgressBar';
export { QueryContent } from './feedback/QueryContent';
export { SegmentedProgress } from './feedback/SegmentedProgress';
export {
  Skeleton,
  SkeletonBlock,
  SkeletonButton,
  SkeletonCards,
  SkeletonDetailRow,
  SkeletonLabel,
  SkeletonListRow,
} from './feedback/Skeleton';
export { Spinner } from './feedback/Spinner';
export { SuccessMark } from './feedback/SuccessMark';
export { showToast, showErrorToast, ToastHost } from './feedback/ToastHost';
export { useAnnouncement } from './feedback/useAnnouncement';
export { Checkbox } from './forms/Checkbox';
export { DateField } from './forms/DateField';
export { Field } from './forms/Field';
export { FieldError } from './forms/FieldError';
export { FormField } from './forms/FormField';
export { OptionCard } from './forms/OptionCard';
export { SelectField } from './forms/SelectField';
export { TextField } from './forms/TextField';
export { Card } from './layout/Card';
export { Column } from './layout/Column';
export { Divider } from './layout/Divider';
export { HeroCard } from './layout/HeroCard';
export { Row } from './layout/Row';
export { ScrollRow } from './layout/ScrollRow';
export { MediaFrame } from './screen/MediaFrame';
export { Screen } from './screen/Screen';
export { ScreenFrame } from './screen/ScreenFrame';
export { ScreenHeader } from './screen/ScreenHeader';
export { StepHeader } from './screen/StepHeader';
export { ConfirmSheet } from './sheets/ConfirmSheet';
export { DiscardGuard } from './sheets/DiscardGuard';
export { PickerSheet } from './sheets/PickerSheet';
export { Sheet, SheetContent, SheetFrame } from './sheets/Sheet';
export { Heading } from './text/Heading';
export { ScreenTitle } from './text/ScreenTitle';
export { SectionLabel } from './text/SectionLabel';
export { Text } from './text/Text';
