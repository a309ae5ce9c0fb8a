import type {ReactNode} from 'react';
import {Button, Card, Column, Row, Text} from '../../components';
import {useTexts} from '../../hooks';

interface InvitationProps {
  title: string;
  message: string;
  acceptLabel: string;
  onAccept: () => void;
  onDecline: () => void;
}

export function Invitation({
  title,
  message,
  acceptLabel,
  onAccept,
  onDecline,
}: InvitationProps): ReactNode {
  const common = useTexts('common');
  return (
    <Card>
      <Column gap="xs">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="muted">
          {message}
        </Text>
      </Column>
      <Row wrap>
        <Button compact variant="secondary" label={acceptLabel} onPress={onAccept} />
        <Button compact variant="quiet" label={common('notNow')} onPress={onDecline} />
      </Row>
    </Card>
  );
}
