import type {Business} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {Dialog} from '../../components/Dialog';
import {HeaderAction} from '../../components/Header';
import {Icon, type IconName} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Stack';
import {salesDetail} from '../../constants/strings/sales';
import {useSession} from '../../hooks/contexts';
import {useDocumentActions} from '../../hooks/useDocumentActions';
import type {PrintableDocument} from '../../services/types';

export interface DocumentChoice {
  name: string;
  icon: IconName;
  render(business: Business): PrintableDocument;
}

/** A sheet's header action that prints or shares any of a record's documents. */
export function DocumentsAction({choices}: {choices: readonly DocumentChoice[]}): ReactElement | null {
  const session = useSession();
  const {print, sharePdf} = useDocumentActions();
  const [isOpen, setIsOpen] = useState(false);
  if (choices.length === 0) {
    return null;
  }
  return (
    <>
      <HeaderAction icon="printer-outline" label={salesDetail.documents} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={salesDetail.documents} onClose={() => setIsOpen(false)}>
          {choices.map(({name, icon, render}) => (
            <Row key={name} gap="md">
              <Icon name={icon} size={24} color="textSecondary" />
              <Column isFlexible>
                <AppText size="label" weight="medium">
                  {name}
                </AppText>
              </Column>
              <IconButton
                variant="outline"
                icon="printer-outline"
                label={salesDetail.printDocument(name)}
                onPress={() => print.run(() => render(session.business))}
              />
              <IconButton
                variant="outline"
                icon="share-variant-outline"
                label={salesDetail.shareDocument(name)}
                onPress={() => sharePdf.run(() => render(session.business))}
              />
            </Row>
          ))}
        </Dialog>
      )}
    </>
  );
}
