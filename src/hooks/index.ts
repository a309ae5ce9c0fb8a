export {useAnnouncement} from './useAnnouncement';
export {useDebounced} from './useDebounced';
export {useDownload} from './useDownload';
export {useForeground} from './useForeground';
export {useForm, type Form, type FormRules} from './useForm';
export {inputId} from './useKeptInput';
export {useList, type List, type ListState} from './useList';
export {useMediaUrl} from './useMediaUrl';
export {useMutation} from './useMutation';
export {useNavigate, type RouteParams} from './useNavigate';
export {useNow} from './useNow';
export {useOnline} from './useOnline';
export {useOpenBeside} from './useOpenBeside';
export {useOpeningTab} from './useOpeningTab';
export {useQuery, type Query} from './useQuery';
export {useReconnect} from './useReconnect';
export {useReducedMotion} from './useReducedMotion';
export {useSettingsAction} from './useSettingsAction';
export {useSubmitAttempt} from './useSubmitAttempt';
export {
  useFormats,
  useLanguage,
  useSay,
  useTexts,
  useTownName,
  useTranslations,
  type Say,
} from './useTexts';
export {useIsWide, useWindowClass, windowClass} from './useWindowClass';
export {useCatchUp, useServerEvent} from './useServerEvent';
