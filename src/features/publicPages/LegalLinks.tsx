import type {ReactNode} from 'react';
import {Linking} from 'react-native';
import {publicPagePath, type PublicPage} from '#contract/publicPages/pages';
import {Button, ListRow, Row, RowGroup} from '../../components';
import {useLanguage, useTexts} from '../../hooks';
import {apiOrigin} from '../../services/http';

interface LinksProps {
  pages: PublicPage[];
}

function useLinks(pages: PublicPage[]) {
  const t = useTexts('publicPages');
  const language = useLanguage();
  return pages.map(page => ({
    title: t(page),
    open: () => Linking.openURL(apiOrigin + publicPagePath(page, language)),
  }));
}

/** Links to public pages, in one quiet line. */
export function LegalLinks({pages}: LinksProps): ReactNode {
  return (
    <Row wrap justify="center">
      {useLinks(pages).map(({title, open}) => (
        <Button key={title} variant="quiet" compact label={title} onPress={open} />
      ))}
    </Row>
  );
}

export function LegalRows({pages}: LinksProps): ReactNode {
  return (
    <RowGroup>
      {useLinks(pages).map(({title, open}) => (
        <ListRow key={title} title={title} onPress={open} />
      ))}
    </RowGroup>
  );
}
