import type {ReactNode} from 'react';
import {View} from 'react-native';
import {getLikesSummary} from '#contract/likes/endpoints';
import {LIKES_COUNTED} from '#contract/likes/rules';
import {ListRow, makeStyles, radius, Row, RowGroup, space} from '../../components';
import {useNavigate, useQuery, useTexts} from '../../hooks';
import {MemberAvatar} from '../members';

function useLikesSummary() {
  return useQuery(getLikesSummary, {}, {keep: 1}).data;
}

export function useHasWaitingLikes(): boolean {
  return !!useLikesSummary()?.waiting;
}

/** "2 people like you", or nothing while no like waits. */
export function LikesYouEntry(): ReactNode {
  const t = useTexts('likes');
  const styles = useStyles();
  const {open} = useNavigate();
  const data = useLikesSummary();
  if (!data?.waiting) return null;
  const {waiting: count, faces} = data;
  return (
    <RowGroup>
      <ListRow
        title={count > LIKES_COUNTED ? t('many', {most: LIKES_COUNTED}) : t('waiting', {count})}
        onPress={() => open('Likes')}
        leading={
          <Row gap="none" style={styles.faces}>
            {faces.map((photo, place) => (
              <View key={place} style={styles.face}>
                <MemberAvatar member={{photo}} size={32} />
              </View>
            ))}
          </Row>
        }
      />
    </RowGroup>
  );
}

const useStyles = makeStyles(colors => ({
  faces: {paddingLeft: space.md, marginVertical: -space.xs},
  face: {
    marginLeft: -space.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.pill,
  },
}));
