import type {Dashboard, Period} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {chunk, range} from 'es-toolkit';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Stack';
import {Touchable} from '../../components/Touchable';
import {common} from '../../constants/strings/common';
import {dashboard} from '../../constants/strings/dashboard';
import {colors, radii, spacing, textSizes} from '../../constants/theme';
import {useIsWide} from '../../hooks/useWindowSize';
import {useBusiness, useFormat} from '../../hooks/useSessionState';
import {describeComparison, describeMetric, METRIC_NAMES, type Metric, type MetricName} from './metrics';

const MIN_FOUR_COLUMN_WIDTH = 720;
/** The width of a bold digit, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.56;

/** The low-stock card's "10 products" is about as wide as this many digits. */
const MIN_FIGURE_LENGTH = 10;

type FigureSize = 'figure' | 'heading' | 'title';

/** Returns the most columns, and then the largest text, in which `figureLength` characters fit a card. */
function useGridLayout(figureLength: number): {columnCount: number; figureSize: FigureSize} {
  const {width, fontScale} = useWindowDimensions();
  const isWide = useIsWide();
  const columnCounts = width / fontScale >= MIN_FOUR_COLUMN_WIDTH ? [4, 2] : [2, 1];
  const figureSizes: FigureSize[] = isWide ? ['figure', 'heading', 'title'] : ['heading', 'title'];
  const layouts = columnCounts.flatMap(columnCount => figureSizes.map(figureSize => ({columnCount, figureSize})));
  const fittingLayout = layouts.find(({columnCount, figureSize}) => {
    const cardWidth = (width - 2 * spacing.gutter + spacing.md) / columnCount - spacing.md;
    const figureWidth = figureLength * DIGIT_WIDTH_RATIO * textSizes[figureSize].fontSize * fontScale;
    return figureWidth <= cardWidth - 2 * (isWide ? spacing.gutter : spacing.md);
  });
  return fittingLayout ?? {columnCount: 1, figureSize: 'title'};
}

function CardGrid({cards, columnCount}: {cards: ReactNode[]; columnCount: number}): ReactElement {
  return (
    <Column>
      {chunk(cards, columnCount).map((rowCards, index) => (
        <Row key={index} gap="md" style={styles.gridRow}>
          {rowCards}
        </Row>
      ))}
    </Column>
  );
}

interface MetricCardProps {
  metric: Metric;
  comparison: string;
  figureSize: FigureSize;
  onPress(): void;
}

function MetricCard({
  metric: {label, value, share, change},
  comparison,
  figureSize,
  onPress,
}: MetricCardProps): ReactElement {
  const isWide = useIsWide();
  const changeLabelParts = [change.direction && dashboard[change.direction], change.size, comparison].filter(Boolean);
  const shareText = share !== null && (
    <AppText size="caption" color="textSecondary">
      {share}
    </AppText>
  );
  return (
    <Touchable
      aria-label={[label, value, share, changeLabelParts.join(' ')].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.card, isWide && styles.wideCard]}>
      <Row style={styles.labelRow}>
        <AppText size="caption" weight="medium" color="textSecondary">
          {label}
        </AppText>
        {isWide && shareText}
      </Row>
      <AppText size={figureSize} weight="bold">
        {value}
      </AppText>
      <Row gap="xs">
        {change.direction && (
          <Icon name={change.direction === 'up' ? 'triangle' : 'triangle-down'} size={10} color={change.color} />
        )}
        <AppText size="caption" color={change.color} style={styles.flexible}>
          {isWide ? `${change.size} ${comparison}` : change.size}
        </AppText>
      </Row>
      {!isWide && shareText}
    </Touchable>
  );
}

/** Reads the business document, which stays current without a call to `dashboard`. */
function LowStockCard({figureSize}: {figureSize: FigureSize}): ReactElement {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const lowStockCount = useBusiness(business => business.lowStockCount);
  const hasLowStock = lowStockCount > 0;
  const color = hasLowStock ? 'warning' : 'textSecondary';
  const value = dashboard.productCount(lowStockCount);
  return (
    <Touchable
      aria-label={`${dashboard.lowStock}, ${value}`}
      onPress={() => navigation.navigate('Tabs', {screen: 'Inventory', params: {showsLowStock: true}})}
      style={[styles.card, isWide && styles.wideCard, hasLowStock && styles.warningCard]}>
      <Row style={styles.labelRow}>
        <AppText size="caption" weight="medium" color={color}>
          {dashboard.lowStock}
        </AppText>
        <Icon name="chevron-right" size={18} color={color} />
      </Row>
      <AppText size={figureSize} weight="bold" color={hasLowStock ? 'warning' : 'text'}>
        {value}
      </AppText>
      <AppText size="caption" color={color}>
        {hasLowStock ? dashboard.lowStockDetail : dashboard.noLowStockDetail}
      </AppText>
    </Touchable>
  );
}

/** The seven figures and the low-stock count. Each opens the documents or the report behind it. */
export function MetricCards({figures, period}: {figures: Dashboard; period: Period}): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const openInvoices = (): void =>
    navigation.navigate('Tabs', {screen: 'Sales', params: {invoiceRange: figures.range}});
  const openMargins = (): void => navigation.navigate('Report', {type: 'salesByProduct', period});
  const drillDowns: Record<MetricName, () => void> = {
    revenue: openInvoices,
    costOfGoods: openMargins,
    grossProfit: openMargins,
    netProfit: () => navigation.navigate('Report', {type: 'expensesByCategory', period}),
    expenses: () => navigation.navigate('Expenses', {range: figures.range}),
    invoiceCount: openInvoices,
    averageSale: () => navigation.navigate('Report', {type: 'salesByCustomer', period}),
  };
  const metrics = METRIC_NAMES.map(name => ({name, metric: describeMetric(name, figures, format)}));
  const {columnCount, figureSize} = useGridLayout(
    Math.max(MIN_FIGURE_LENGTH, ...metrics.map(({metric}) => metric.value.length)),
  );
  const metricCards = metrics.map(({name, metric}) => (
    <MetricCard
      key={name}
      metric={metric}
      comparison={describeComparison(period, figures)}
      figureSize={figureSize}
      onPress={drillDowns[name]}
    />
  ));
  return (
    <CardGrid
      cards={[...metricCards, <LowStockCard key="lowStock" figureSize={figureSize} />]}
      columnCount={columnCount}
    />
  );
}

/** The outline of the dashboard while it loads. */
export function MetricSkeleton(): ReactElement {
  const {columnCount} = useGridLayout(0);
  const cards = range(METRIC_NAMES.length + 1).map(index => (
    <Column key={index} style={[styles.card, styles.wideCard, styles.skeletonCard]}>
      <View style={styles.skeletonLine} />
      <View style={[styles.skeletonLine, styles.skeletonFigure]} />
      <View style={styles.skeletonLine} />
    </Column>
  ));
  return (
    <Column role="progressbar" aria-label={common.loading} style={styles.skeleton}>
      <CardGrid cards={cards} columnCount={columnCount} />
      <View style={[styles.card, styles.skeletonChart]} />
    </Column>
  );
}

const styles = StyleSheet.create({
  gridRow: {alignItems: 'stretch'},
  card: {
    flex: 1,
    minWidth: 0,
    gap: 2,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  wideCard: {padding: spacing.gutter},
  warningCard: {borderColor: colors.accent, backgroundColor: colors.warningContainer},
  labelRow: {justifyContent: 'space-between'},
  flexible: {flex: 1},
  skeleton: {flexGrow: 1},
  skeletonCard: {gap: spacing.md},
  skeletonLine: {width: '45%', height: 12, borderRadius: radii.pill, backgroundColor: colors.primaryContainer},
  skeletonFigure: {width: '70%', height: 24},
  skeletonChart: {minHeight: 240},
});
