import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Wording} from '#contract/common/wording';
import {Row, Tag} from '../../../components';
import {useSay, useTexts} from '../../../hooks';

interface TagsProps<Id> {
  ids: readonly Id[];
  labelOf: (id: Id) => Wording;
  shared?: readonly Id[];
}

/** What is shared comes first, in green and with a tick. */
export function Tags<Id extends string>({ids, labelOf, shared = []}: TagsProps<Id>): ReactNode {
  const t = useTexts('memberDetail');
  const say = useSay();
  const common = ids.filter(id => shared.includes(id));
  return (
    <Row wrap>
      {common.map(id => (
        <View
          key={id}
          accessible
          role="group"
          aria-label={t('sharedItem', {item: say(labelOf(id))})}
          style={{maxWidth: '100%'}}
        >
          <Tag label={say(labelOf(id))} tone="shared" icon={Check} />
        </View>
      ))}
      {ids
        .filter(id => !common.includes(id))
        .map(id => (
          <Tag key={id} label={say(labelOf(id))} />
        ))}
    </Row>
  );
}
