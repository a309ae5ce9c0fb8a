import Bookmark from 'lucide-react-native/icons/bookmark';
import type {ReactNode} from 'react';
import {listSavedSearches, SAVED_SEARCHES_MAX} from '#contract/discovery/savedSearches';
import {EmptyState, ListSkeleton, Loaded, Screen, Text} from '../../../components';
import {useNavigate, useQuery, useTexts} from '../../../hooks';
import {AlertsOff} from './AlertsOff';
import {SavedSearchCard} from './SavedSearchCard';

export function SavedSearches(): ReactNode {
  const t = useTexts('search');
  const {openTab} = useNavigate();
  const query = useQuery(listSavedSearches, {}, {keep: 1});
  const toSearch = {label: t('openSearch'), onPress: () => openTab('Search')};
  return (
    <Screen title={t('saved')}>
      <Loaded query={query} skeleton={<ListSkeleton />}>
        {({items}) =>
          items.length === 0 ? (
            <EmptyState
              icon={Bookmark}
              title={t('noSaved')}
              message={t('noSavedHint')}
              action={toSearch}
            />
          ) : (
            <>
              {items.some(saved => saved.alert) && <AlertsOff />}
              {items.map(saved => (
                <SavedSearchCard key={saved.id} saved={saved} />
              ))}
              <Text variant="caption" color="muted" center>
                {t('savedCount', {number: items.length, max: SAVED_SEARCHES_MAX})}
              </Text>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
