import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {colors} from '../constants/theme';
import {useIsWide} from '../hooks/useWindowSize';
import {CountBadge} from './Badge';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {ListRow} from './ListRow';
import {ScrollContent} from './Sheet';
import {Column} from './Stack';

const MAX_WIDTH = 1280;

interface Link {
  title: string;
  detail: string;
  icon: IconName;
  /** Shown in place of the chevron when above 0. */
  count?: number;
  onPress(): void;
}

/** A menu of screens, in titled cards: side by side in a wide window. A section without links is left out. */
export function LinkSections({sections}: {sections: readonly {title: string; links: Link[]}[]}): ReactElement {
  const isWide = useIsWide();
  return (
    <ScrollContent maxWidth={MAX_WIDTH}>
      <Column style={isWide && styles.columns}>
        {sections
          .filter(({links}) => links.length > 0)
          .map(({title, links}) => (
            <Card key={title} isFlush title={title} style={isWide && styles.flexible}>
              <Column gap="none" style={styles.rows}>
                {links.map(({detail, count, ...row}) => (
                  <ListRow
                    {...row}
                    key={row.title}
                    details={[detail]}
                    accessory={
                      count ? <CountBadge label={String(count)} /> : <Icon name="chevron-right" color="textSecondary" />
                    }
                  />
                ))}
              </Column>
            </Card>
          ))}
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', alignItems: 'flex-start'},
  flexible: {flex: 1},
  rows: {marginBottom: -1, borderTopWidth: 1, borderColor: colors.divider},
});
