import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {ScrollRow} from './ScrollRow';

test.each([
  {contentWidth: 360, offset: 0, expectedLabels: []},
  {contentWidth: 460, offset: 0, expectedLabels: ['Show more']},
  {contentWidth: 460, offset: 100, expectedLabels: ['Show previous']},
])(
  'a row of 360 with $contentWidth scrolled by $offset has $expectedLabels',
  ({contentWidth, offset, expectedLabels}) => {
    render(<ScrollRow background="page" />);
    const row = screen.UNSAFE_getByType(ScrollView);

    fireEvent(row, 'layout', {nativeEvent: {layout: {width: 360}}});
    fireEvent(row, 'contentSizeChange', contentWidth);
    fireEvent.scroll(row, {nativeEvent: {contentOffset: {x: offset}, layoutMeasurement: {width: 360}}});

    expect(screen.queryAllByRole('button').map(button => button.props.accessibilityLabel)).toEqual(expectedLabels);
  },
);
