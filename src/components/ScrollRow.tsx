import {useId, useImperativeHandle, useRef, useState, type ReactElement, type Ref} from 'react';
import {ScrollView, StyleSheet, View, type NativeScrollEvent, type ScrollViewProps} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {common} from '../constants/strings/common';
import {colors, sizes, spacing} from '../constants/theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** An overflow up to this width hides only padding, and gets no arrow. */
const OVERFLOW_TOLERANCE = spacing.gutter;

export type ScrollRowBackground = 'primary' | 'primaryContainer' | 'surface' | 'page';

interface EdgeArrowProps {
  edge: 'left' | 'right';
  background: ScrollRowBackground;
  onPress(): void;
}

function EdgeArrow({edge, background, onPress}: EdgeArrowProps): ReactElement {
  const gradientId = useId();
  const isLeft = edge === 'left';
  return (
    <Touchable
      aria-label={isLeft ? common.showPrevious : common.showMore}
      onPress={onPress}
      style={[styles.arrow, styles[edge]]}>
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={isLeft ? 0 : 1} x2={isLeft ? 1 : 0}>
            <Stop offset={0.6} stopColor={colors[background]} />
            <Stop offset={1} stopColor={colors[background]} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Icon name={`chevron-${edge}`} size={24} color={background === 'primary' ? 'onPrimary' : 'primary'} />
    </Touchable>
  );
}

export type ScrollRowHandle = Pick<ScrollView, 'scrollTo'>;

interface ScrollRowProps extends Pick<ScrollViewProps, 'role' | 'style' | 'contentContainerStyle' | 'children'> {
  /** The colour behind the row, into which its content fades under an arrow. */
  background: ScrollRowBackground;
  ref?: Ref<ScrollRowHandle>;
}

/** A row that scrolls sideways, with an arrow at each edge that hides content. */
export function ScrollRow({background, style, ref, ...scrollProps}: ScrollRowProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const metrics = useRef({offset: 0, width: 0, contentWidth: 0});
  const [hasLeftOverflow, setHasLeftOverflow] = useState(false);
  const [hasRightOverflow, setHasRightOverflow] = useState(false);
  useImperativeHandle(ref, () => ({scrollTo: options => scrollRef.current?.scrollTo(options)}));

  function updateMetrics(changes: Partial<typeof metrics.current>): void {
    const {offset, width, contentWidth} = Object.assign(metrics.current, changes);
    setHasLeftOverflow(offset > OVERFLOW_TOLERANCE);
    setHasRightOverflow(width > 0 && contentWidth - width - offset > OVERFLOW_TOLERANCE);
  }

  function handleScroll({contentOffset, layoutMeasurement}: NativeScrollEvent): void {
    // A row on a hidden screen has no width and reports an offset of 0, although it keeps its position.
    if (layoutMeasurement.width > 0) {
      updateMetrics({offset: contentOffset.x});
    }
  }

  function scrollByPage(direction: 1 | -1): void {
    const {offset, width} = metrics.current;
    scrollRef.current?.scrollTo({x: offset + direction * Math.max(width - 2 * sizes.touchTarget, width / 2)});
  }

  return (
    <View style={style}>
      <ScrollView
        {...scrollProps}
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) => handleScroll(nativeEvent)}
        onLayout={({nativeEvent}) => updateMetrics({width: nativeEvent.layout.width})}
        onContentSizeChange={contentWidth => updateMetrics({contentWidth})}
      />
      {hasLeftOverflow && <EdgeArrow edge="left" background={background} onPress={() => scrollByPage(-1)} />}
      {hasRightOverflow && <EdgeArrow edge="right" background={background} onPress={() => scrollByPage(1)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: {position: 'absolute', top: 0, bottom: 0, width: sizes.touchTarget, justifyContent: 'center'},
  left: {left: 0, alignItems: 'flex-start'},
  right: {right: 0, alignItems: 'flex-end'},
});
