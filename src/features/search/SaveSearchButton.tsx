import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import {useState, type ReactNode} from 'react';
import {listSavedSearches, saveSearch} from '#contract/discovery/savedSearches';
import {Button, useToast} from '../../components';
import {useMutation} from '../../hooks';
import {criteria} from './criteria';
import {NameSheet} from './NameSheet';
import {useTexts} from './texts';

export function SaveSearchButton(): ReactNode {
  const t = useTexts();
  const toast = useToast();
  const {filters, origin} = criteria.useValue(state => state);
  const saving = useMutation(saveSearch, {refreshes: [listSavedSearches]});
  const [naming, setNaming] = useState(false);

  async function save(fields: {name: string; alert: boolean}) {
    const result = await saving.run({body: {...fields, filters}});
    if (!result.error) toast(t('savedToast'));
    return result;
  }

  return (
    <>
      <Button
        variant="quiet"
        compact
        icon={BookmarkPlus}
        label={t('save')}
        onPress={() => setNaming(true)}
      />
      {naming && (
        <NameSheet
          title={t('save')}
          hint={origin && t('savedWithoutPosition')}
          initial={{name: '', alert: false}}
          onSave={save}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
