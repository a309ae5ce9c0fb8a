import Star from 'lucide-react-native/icons/star';
import {useState, type ReactNode} from 'react';
import {addFavourite, getFavourite, removeFavourite} from '#contract/favourites/endpoints';
import {IconButton, useToast} from '../../components';
import {useQuery, useTexts} from '../../hooks';
import {call} from '../../services/http';

export function FavouriteButton({userId}: {userId: string}): ReactNode {
  const t = useTexts('favourites');
  const toast = useToast();
  const query = useQuery(getFavourite, {params: {userId}}, {keep: 30});
  // The star answers the tap at once, and goes back if the server refuses.
  const [wish, setWish] = useState<{
    favourite: boolean;
    over: typeof query.data;
    saving: boolean;
  }>();
  const wished = wish && (wish.saving || wish.over === query.data);
  const favourite = (wished ? wish : query.data)?.favourite ?? false;

  async function toggle() {
    if (wish?.saving) return;
    const next = {favourite: !favourite, over: query.data};
    setWish({...next, saving: true});
    const {error} = await call(favourite ? removeFavourite : addFavourite, {params: {userId}});
    setWish(error ? undefined : {...next, saving: false});
    toast(error?.message ?? t(favourite ? 'removed' : 'added'));
  }

  // An empty star would claim to know that this is no favourite.
  if (query.error && !query.data) return null;
  return (
    <IconButton
      variant="raised"
      icon={Star}
      label={t(favourite ? 'remove' : 'add')}
      color={favourite ? 'accent' : 'text'}
      filled={favourite}
      onPress={toggle}
    />
  );
}
