import {clamp} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface ChartScrubberProps {
  label: string;
  /** The distance from the parent's left edge to the first slot. */
  left: number;
  slotWidth: number;
  slotCount: number;
  /** -1 when no slot is selected. */
  selectedIndex: number;
  selectedText: string | undefined;
  onSelect(index: number): void;
}

/** Covers a chart, and selects the slot under a tap or a drag. A bar alone is too narrow for a finger. */
export function ChartScrubber({
  label,
  left,
  slotWidth,
  slotCount,
  selectedIndex,
  selectedText,
  onSelect,
}: ChartScrubberProps): ReactElement {
  const selectIndex = (index: number): void => onSelect(clamp(index, 0, slotCount - 1));
  const selectTouchedSlot = ({nativeEvent}: GestureResponderEvent): void =>
    selectIndex(Math.floor(nativeEvent.locationX / slotWidth));
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={selectedText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onStartShouldSetResponder={() => true}
      onResponderMove={selectTouchedSlot}
      onResponderRelease={selectTouchedSlot}
      style={[StyleSheet.absoluteFill, {left}]}
    />
  );
}
