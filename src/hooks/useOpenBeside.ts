import {useRoute} from '@react-navigation/native';
import type {RouteParams} from './useNavigate';

/** For a list: the parameters of this screen, while a wide window shows it beside the list. */
export function useOpenBeside<Name extends keyof RouteParams>(
  name: Name,
): RouteParams[Name] | undefined {
  const route = useRoute();
  return route.name === name ? (route.params as RouteParams[Name]) : undefined;
}
