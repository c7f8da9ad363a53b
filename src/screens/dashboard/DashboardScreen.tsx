import {resolvePeriod, type Dashboard, type Period} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {RefreshControl, ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FilterStrip} from '../../components/FilterStrip';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {MetaText} from '../../components/MetaText';
import {LoadError} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {dashboard} from '../../constants/strings/dashboard';
import {spacing} from '../../constants/theme';
import {useSession} from '../../hooks/contexts';
import {useIsWide} from '../../hooks/useWindowSize';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useFormat} from '../../hooks/useSessionState';
import {MetricCards, MetricSkeleton} from './MetricCards';
import {describeComparison} from './metrics';
import {PeriodChips} from './PeriodChips';
import {RevenueChart} from './RevenueChart';
import {SetUpChecklist} from './SetUpChecklist';
import {StaleFiguresNotice} from './StaleFiguresNotice';
import {TopProducts} from './TopProducts';
import {useDashboard} from './useFigures';

function Figures({figures, period}: {figures: Dashboard; period: Period}): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const isWide = useIsWide();
  return (
    <>
      {!isWide && (
        <MetaText
          numberOfLines={2}
          parts={[format.formatDateRange(figures.range), describeComparison(period, figures)]}
        />
      )}
      <MetricCards figures={figures} period={period} />
      <Column style={[styles.panes, isWide && styles.widePanes]}>
        <View style={isWide ? styles.chartPane : styles.panes}>
          <RevenueChart figures={figures} />
        </View>
        <Column isFlexible={isWide}>
          <TopProducts products={figures.topProducts} period={period} />
          <Card isFlush>
            <View style={styles.withoutRule}>
              <ListRow
                title={dashboard.stockWrittenOff}
                details={[dashboard.stockWrittenOffDetail]}
                amount={format.formatMoney(figures.stockWrittenOff)}
                accessory={<Icon name="chevron-right" color="textSecondary" />}
                onPress={() => navigation.navigate('Report', {type: 'stockWrittenOff', period})}
              />
            </View>
          </Card>
        </Column>
      </Column>
    </>
  );
}

export function DashboardScreen(): ReactElement {
  const session = useSession();
  const format = useFormat();
  const isWide = useIsWide();
  const [period, setPeriod] = useState<Period>('last30Days');
  const query = useDashboard(period);
  const figures = query.data?.response;
  const pullToRefresh = usePullToRefresh(() => {
    session.retrySync();
    return query.refetch();
  });

  const dates = isWide && (
    <AppText color="textSecondary">
      {format.formatDateRange(figures?.range ?? resolvePeriod(period, format.getToday()))}
    </AppText>
  );
  return (
    <Screen>
      <FilterStrip filters={<PeriodChips period={period} onChange={setPeriod} />} actions={dates} />
      <StaleFiguresNotice query={query} />
      {!figures && query.error ? (
        <LoadError error={query.error} onRetry={query.refetch} />
      ) : (
        <ScrollView contentContainerStyle={styles.content} refreshControl={<RefreshControl {...pullToRefresh} />}>
          <SetUpChecklist />
          {figures ? <Figures figures={figures} period={period} /> : <MetricSkeleton />}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.gutter},
  panes: {flexGrow: 1},
  widePanes: {flexDirection: 'row'},
  chartPane: {flex: 2},
  withoutRule: {marginBottom: -1},
});
