export {Banner} from './Banner';
export {Button, IconButton} from './Button';
export {Badge, Chip, Tag} from './Chip';
export {Icon, type Glyph} from './Icon';
export {ChipGroup, RadioGroup, type Option} from './inputs/choices';
export {DateTimePicker} from './inputs/dateTimePicker';
export {Field, FieldError} from './inputs/Field';
export {bind, FormError, SubmitButton, type Binding} from './inputs/form';
export {growingInput} from './inputs/growingInput';
export {RadioList} from './inputs/RadioList';
export {Select} from './inputs/Select';
export {Slider} from './inputs/Slider';
export {TextInput} from './inputs/TextInput';
export {Checkbox, SwitchRow} from './inputs/toggles';
export {Card, Column, Divider, Row, Section} from './layout';
export {ListRow, RowGroup} from './ListRow';
export {useActionSheet} from './overlays/actionSheet';
export {useConfirm} from './overlays/confirm';
export {Dialogs} from './overlays/Dialogs';
export {useConfirmDiscard, useDiscardGuard} from './overlays/discard';
export {Overlay} from './overlays/Overlay';
export {Sheet} from './overlays/Sheet';
export {useToast} from './overlays/toast';
export {PagedList, LIST_DEFAULTS} from './PagedList';
export {DETACHES_COVERED_SCREENS, TabScene, useWindowCount} from './platform';
export {useHardwareBack} from './platform/useBack';
export {FACE_HEIGHT, Photo} from './Photo';
export {forgetPhotos} from './photoCache';
export {ProgressBar} from './ProgressBar';
export {RefreshButton} from './RefreshButton';
export {BackButton} from './screen/Header';
export {Screen} from './screen/Screen';
export {ScrollArea, useScrolling} from './ScrollArea';
export {SegmentedTabs} from './SegmentedTabs';
export {EmptyState, ErrorState, ListSkeleton, Loaded, Skeleton, Spinner} from './states';
export {StatusText, Text} from './Text';
export {
  COLUMN_WIDTH,
  makeStyles,
  PANE_WIDTH,
  radius,
  space,
  TOUCH_TARGET,
  typography,
  useColors,
  useIsDark,
  type ColorName,
  type Tone,
} from './theme';
export {Touchable} from './Touchable';
export {UiProvider} from './UiProvider';
export {useIsSideways} from './wide/grid';
export {LIST_PANE_ID, ListPaneContext} from './wide/listPane';
export {PictureCard} from './wide/PictureCard';
export {Room} from './wide/room';
export {SidePanel, WithSidePanel} from './wide/SidePanel';
export {TwoPanes} from './wide/TwoPanes';
export {PlaceContext} from './wide/useKeepPlace';
