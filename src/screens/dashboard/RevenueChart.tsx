import {groupRevenue, toMajorUnits, type Dashboard, type RevenueGroup} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {clamp, range} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View, type LayoutRectangle} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {dashboard} from '../../constants/strings/dashboard';
import {colors, fonts, radii, spacing, textSizes} from '../../constants/theme';
import {useFormat} from '../../hooks/useSessionState';
import {calculateScale, formatAxisValue, listLabelledIndexes} from './chartScale';
import {ChartScrubber} from './ChartScrubber';

const AXIS_CHARACTER_WIDTH = 8;
const DAY_LABEL_WIDTH = 64;
const FULL_DATE_LABEL_WIDTH = 92;
const DATE_LABEL_HEIGHT = 26;
const TOOLTIP_HEIGHT = 32;
const MAX_BAR_WIDTH = 72;
const BAR_WIDTH_RATIO = 0.72;

interface PlotProps {
  title: string;
  groups: RevenueGroup[];
  showsYear: boolean;
  size: LayoutRectangle;
  selectedGroup: RevenueGroup | undefined;
  onSelect(index: number): void;
}

function Plot({title, groups, showsYear, size, selectedGroup, onSelect}: PlotProps): ReactElement {
  const format = useFormat();
  const {fontScale} = useWindowDimensions();
  const [tooltipWidth, setTooltipWidth] = useState(0);
  const values = groups.map(group => toMajorUnits(group.revenue, format.currency));
  const {step, sectionsAboveZero, sectionsBelowZero} = calculateScale(values);
  const axisLabels = range(-sectionsBelowZero, sectionsAboveZero + 1).map(index =>
    formatAxisValue(index * step, format),
  );
  const axisWidth = Math.max(...axisLabels.map(label => label.length)) * AXIS_CHARACTER_WIDTH * fontScale + spacing.md;
  const slotWidth = (size.width - axisWidth) / groups.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const stepHeight = (size.height - TOOLTIP_HEIGHT - DATE_LABEL_HEIGHT) / (sectionsAboveZero + sectionsBelowZero);
  const dateLabels = groups.map(({from}) => (showsYear ? format.formatFullDate(from) : format.formatDay(from)));
  const labelWidth = (showsYear ? FULL_DATE_LABEL_WIDTH : DAY_LABEL_WIDTH) * fontScale;
  const getCentredLeft = (index: number, width: number): number =>
    clamp(axisWidth + (index + 0.5) * slotWidth - width / 2, 0, size.width - width);
  const selectedIndex = groups.findIndex(group => group === selectedGroup);
  const selectedBarTop = (sectionsAboveZero - Math.max(values[selectedIndex] ?? 0, 0) / step) * stepHeight;
  const bars = values.map((value, index) => ({
    value,
    frontColor: index === selectedIndex ? colors.accent : colors.primary,
  }));
  // An empty bar centres the others in their slots. The library applies `initialSpacing` as two nested paddings.
  const leadingSpacer = {value: 0, barWidth: (slotWidth - barWidth) / 2, spacing: 0};
  const tooltipPosition = {top: selectedBarTop, transform: [{translateX: getCentredLeft(selectedIndex, tooltipWidth)}]};

  return (
    <View style={StyleSheet.absoluteFill}>
      <View aria-hidden style={styles.bars}>
        <BarChart
          data={[leadingSpacer, ...bars]}
          width={size.width - axisWidth}
          stepHeight={stepHeight}
          stepValue={step}
          maxValue={step * sectionsAboveZero}
          noOfSections={sectionsAboveZero}
          noOfSectionsBelowXAxis={sectionsBelowZero}
          barWidth={barWidth}
          spacing={slotWidth - barWidth}
          initialSpacing={0}
          endSpacing={0}
          barBorderTopLeftRadius={Math.min(barWidth / 4, spacing.xs)}
          barBorderTopRightRadius={Math.min(barWidth / 4, spacing.xs)}
          yAxisExtraHeight={TOOLTIP_HEIGHT}
          yAxisLabelWidth={axisWidth}
          yAxisLabelTexts={axisLabels}
          yAxisTextStyle={styles.axisLabel}
          yAxisThickness={0}
          xAxisColor={colors.primaryRule}
          rulesType="solid"
          rulesColor={colors.divider}
          disablePress
          disableScroll
        />
      </View>
      {listLabelledIndexes(groups.length, Math.floor((size.width - axisWidth) / labelWidth)).map(index => (
        <AppText
          key={index}
          aria-hidden
          size="caption"
          color="textSecondary"
          align="center"
          numberOfLines={1}
          style={[styles.dateLabel, {width: labelWidth, left: getCentredLeft(index, labelWidth)}]}>
          {dateLabels[index]}
        </AppText>
      ))}
      <ChartScrubber
        label={title}
        left={axisWidth}
        slotWidth={slotWidth}
        slotCount={groups.length}
        selectedIndex={selectedIndex}
        selectedText={
          selectedGroup && `${format.formatDateRange(selectedGroup)}, ${format.formatMoney(selectedGroup.revenue)}`
        }
        onSelect={onSelect}
      />
      {selectedGroup && (
        <View
          onLayout={event => setTooltipWidth(event.nativeEvent.layout.width)}
          style={[styles.tooltip, tooltipPosition]}>
          <AppText size="caption" color="onPrimary">
            {format.formatDateRange(selectedGroup)}
          </AppText>
          <AppText size="caption" weight="bold" color="onPrimary">
            {format.formatMoney(selectedGroup.revenue)}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** Revenue by day, week or month. A single day is shown beside the day before it. */
export function RevenueChart({figures: {dailyRevenue, previous}}: {figures: Dashboard}): ReactElement {
  const navigation = useNavigation();
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const [selectedDate, setSelectedDate] = useState<string>();
  const {interval, groups} = groupRevenue(
    dailyRevenue.length === 1
      ? [{date: previous.range.from, revenue: previous.revenue}, ...dailyRevenue]
      : dailyRevenue,
  );
  const selectedGroup = groups.find(group => group.from === selectedDate);
  const title = dashboard.chartTitles[interval];
  const accessory = selectedGroup ? (
    <Button
      variant="text"
      label={dashboard.viewInvoices}
      style={styles.titleButton}
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'Sales',
          params: {invoiceRange: {from: selectedGroup.from, to: selectedGroup.to}},
        })
      }
    />
  ) : (
    <AppText size="caption" color="textSecondary">
      {dashboard.chartHint}
    </AppText>
  );
  return (
    <Card title={title} accessory={accessory} style={styles.card}>
      <View onLayout={event => setSize(event.nativeEvent.layout)} style={styles.plot}>
        {size !== null && size.width > 0 && (
          <Plot
            title={title}
            groups={groups}
            showsYear={interval === 'month'}
            size={size}
            selectedGroup={selectedGroup}
            onSelect={index => setSelectedDate(groups[index]?.from)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  titleButton: {marginVertical: -spacing.md, marginRight: -spacing.sm},
  plot: {flexGrow: 1, minHeight: 240},
  bars: {pointerEvents: 'none'},
  axisLabel: {fontSize: textSizes.caption.fontSize, fontFamily: fonts.regular, color: colors.textSecondary},
  dateLabel: {position: 'absolute', bottom: 0},
  tooltip: {
    position: 'absolute',
    left: 0,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
