import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput, View } from 'react-native';

import { SheetScrollView } from './SheetScrollView';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function resizeViewport({ inputTop, inputHeight = 50, viewportHeight }) {
  scrollTo.mockClear();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, inputTop, 300, inputHeight),
  });
  render(
    <SheetScrollView>
      <View />
    </SheetScrollView>,
  );
  fireEvent(screen.getByTestId('sheet-scroll-view'), 'layout', {
    nativeEvent: { layout: { height: viewportHeight } },
  });
}

test('scrolls to a focused input below the shortened viewport', () => {
  resizeViewport({ inputTop: 500, viewportHeight: 400 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 198, animated: false });
});

test('stops at the top of an input that is taller than the viewport', () => {
  resizeViewport({ inputTop: 500, inputHeight: 600, viewportHeight: 400 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 500, animated: false });
});

test('does not scroll while the focused input is visible', () => {
  resizeViewport({ inputTop: 100, viewportHeight: 400 });

  expect(scrollTo).not.toHaveBeenCalled();
});
