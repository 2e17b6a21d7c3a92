import { renderHook } from '@testing-library/react-native';

import { useActionBarHeight, usePublishActionBarHeight } from './actionBarHeight';

function mountScreen(height: number) {
  return renderHook(usePublishActionBarHeight, { initialProps: height });
}

describe('useActionBarHeight', () => {
  it('ignores a change in a screen further down the stack', () => {
    const lowerScreen = mountScreen(77);
    mountScreen(137);

    lowerScreen.rerender(200);

    expect(renderHook(useActionBarHeight).result.current).toBe(137);
  });

  it('returns the previous screen’s height after the top screen unmounts', () => {
    mountScreen(77);

    mountScreen(137).unmount();

    expect(renderHook(useActionBarHeight).result.current).toBe(77);
  });
});
