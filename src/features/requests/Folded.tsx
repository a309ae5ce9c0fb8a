import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactNode} from 'react';
import {Banner, Button, Column, Row, space} from '../../components';
import {useNavigate, useTexts} from '../../hooks';

interface FoldedProps {
  senderId: string;
  conversationId: string;
  children: ReactNode;
}

/** Keeps words off the screen until they are asked for. In a recycled row it needs a `key`. */
export function Folded({senderId, conversationId, children}: FoldedProps): ReactNode {
  const t = useTexts('requests');
  const {open} = useNavigate();
  const [isShown, setShown] = useState(false);
  return (
    <Column gap="xs">
      <Banner icon={EyeOff} message={t('mayOffend')}>
        <Row wrap style={{marginTop: space.sm}}>
          <Button
            compact
            variant="secondary"
            label={t(isShown ? 'hide' : 'show')}
            aria-expanded={isShown}
            onPress={() => setShown(!isShown)}
          />
          <Button
            compact
            variant="secondary"
            label={t('report')}
            onPress={() => open('Report', {userId: senderId, conversationId})}
          />
        </Row>
      </Banner>
      {isShown && children}
    </Column>
  );
}
