import {useEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import {Button, Dialogs, Loaded, makeStyles, space} from '../components';
import {AccountGate, useSignOut, type Account} from '../features/auth';
import {UpdateNeeded} from '../features/updates';
import {tabs} from './catalogue';
import {admissionOf} from './guards';
import {usePendingLink} from './links';
import {Navigator} from './Navigator';

function Starting({query}: Extract<Account, {state: 'loading'}>) {
  const styles = useStyles();
  const {label, signOut} = useSignOut();
  // Most accounts lead to the first tab, whose code can load while the account does.
  useEffect(() => void tabs[0]?.preload().catch(() => {}), []);
  const leave = <Button variant="quiet" label={label} onPress={signOut} />;
  if (query.error?.code === 'not_understood')
    return <UpdateNeeded appStoreUrl={query.error.appStoreUrl}>{leave}</UpdateNeeded>;
  return (
    <View style={styles.starting}>
      <Loaded query={query}>{() => null}</Loaded>
      {query.error && leave}
    </View>
  );
}

function RoutesFor({account}: {account: Account}) {
  const link = usePendingLink(account.state === 'signedOut');
  if (account.state === 'loading') {
    return (
      <Dialogs>
        <Starting {...account} />
      </Dialogs>
    );
  }
  if (link.url === undefined) return null;

  const admission = admissionOf(account);
  const userId = account.state === 'active' ? account.me.userId : null;
  return (
    <Dialogs key={[userId, ...admission.audiences].join()}>
      <Navigator admission={admission} link={link} />
    </Dialogs>
  );
}

export function Routes(): ReactNode {
  return <AccountGate>{account => <RoutesFor account={account} />}</AccountGate>;
}

const useStyles = makeStyles(colors => ({
  starting: {
    flex: 1,
    justifyContent: 'center',
    padding: space.edge,
    backgroundColor: colors.background,
  },
}));
