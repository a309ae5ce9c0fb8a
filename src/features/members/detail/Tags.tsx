import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Label} from '#contract/catalogue/labels';
import {Row, Tag} from '../../../components';
import {useSay} from '../../../hooks';
import {useTexts} from './texts';

interface TagsProps<Id> {
  ids: readonly Id[];
  labels: Record<Id & string, Label>;
  shared?: readonly Id[];
}

/** What is shared comes first, in green and with a tick. */
export function Tags<Id extends string>({ids, labels, shared = []}: TagsProps<Id>): ReactNode {
  const t = useTexts();
  const say = useSay();
  const common = ids.filter(id => shared.includes(id));
  return (
    <Row wrap>
      {common.map(id => (
        <View
          key={id}
          accessible
          role="group"
          aria-label={t('sharedItem', {item: say(labels[id])})}
          style={{maxWidth: '100%'}}
        >
          <Tag label={say(labels[id])} tone="shared" icon={Check} />
        </View>
      ))}
      {ids
        .filter(id => !common.includes(id))
        .map(id => (
          <Tag key={id} label={say(labels[id])} />
        ))}
    </Row>
  );
}
