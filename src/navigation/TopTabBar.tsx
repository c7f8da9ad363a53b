import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../components/AppText';
import {CountBadge} from '../components/Badge';
import {Header} from '../components/Header';
import {Icon} from '../components/Icon';
import {Logo} from '../components/Logo';
import {ScrollRow, type ScrollRowHandle} from '../components/ScrollRow';
import {Row} from '../components/Stack';
import {Touchable} from '../components/Touchable';
import {common} from '../constants/strings/common';
import {tabNames} from '../constants/strings/shell';
import {colors, sizes, spacing} from '../constants/theme';
import {useReviewCount} from '../hooks/useReviewCount';
import {AccountControls} from './AccountControls';
import {SyncBanner} from './SyncBanner';
import {TABS} from './tabs';

/** From this width, at normal text size, all seven tabs fit in the header row with their icons. */
const ICON_TABS_WIDTH = 1200;
/** Below this width, at normal text size, the app's name would truncate the warehouse's. */
const APP_NAME_WIDTH = 388;
/** The same for a header row that also holds the tabs. */
const INLINE_APP_NAME_WIDTH = 960;
/** How much of the previous tab stays visible when the row scrolls to the active one. */
const SCROLL_MARGIN = 96;

function TabRow({state, navigation, isInline}: BottomTabBarProps & {isInline: boolean}): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const scrollRef = useRef<ScrollRowHandle>(null);
  const [offsetsByName] = useState(() => new Map<string, number>());
  const reviewCount = useReviewCount();
  const activeName = state.routeNames[state.index] ?? '';

  useEffect(
    () => scrollRef.current?.scrollTo({x: (offsetsByName.get(activeName) ?? 0) - SCROLL_MARGIN}),
    [activeName, offsetsByName],
  );

  return (
    <ScrollRow ref={scrollRef} role="tablist" background="primary" style={isInline && styles.flexible}>
      {TABS.filter(tab => state.routeNames.includes(tab.name)).map(({name, icon}) => {
        const isActive = name === activeName;
        const color = isActive ? 'onPrimary' : 'onPrimaryMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={tabNames[name]}
            aria-selected={isActive}
            onLayout={event => offsetsByName.set(name, event.nativeEvent.layout.x)}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isInline && styles.inlineTab, isActive && styles.activeTab]}>
            {width >= ICON_TABS_WIDTH * fontScale && <Icon name={icon} color={color} />}
            <AppText weight="medium" color={color}>
              {tabNames[name]}
            </AppText>
            {name === 'More' && reviewCount > 0 && <CountBadge isAccent label={String(reviewCount)} />}
          </Touchable>
        );
      })}
    </ScrollRow>
  );
}

/** The header of the tabs: the mark, the role's tabs, the account controls and the sync banner. */
export function TopTabBar(props: BottomTabBarProps): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const isInline = width >= sizes.wideLayout;
  const tabRow = <TabRow {...props} isInline={isInline} />;
  return (
    <View>
      <Header>
        <Row gap="xs" style={styles.brandRow}>
          <Logo size={28} isOnPrimary />
          {width >= (isInline ? INLINE_APP_NAME_WIDTH : APP_NAME_WIDTH) * fontScale && (
            <AppText
              size="title"
              weight="medium"
              color="onPrimary"
              style={[styles.brand, isInline && styles.inlineBrand]}>
              {common.appName}
            </AppText>
          )}
          {isInline ? tabRow : <View style={styles.flexible} />}
          <AccountControls />
        </Row>
        {!isInline && tabRow}
      </Header>
      <SyncBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  brandRow: {minHeight: sizes.header, paddingLeft: spacing.gutter, paddingRight: spacing.md},
  brand: {flexShrink: 0, marginLeft: spacing.xs},
  inlineBrand: {marginRight: spacing.gutter},
  flexible: {flex: 1},
  tab: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: colors.transparent,
  },
  inlineTab: {minHeight: sizes.header, paddingHorizontal: 14},
  activeTab: {borderColor: colors.accent},
});
