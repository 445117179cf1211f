import {useEffect, useState} from 'react';
import type {ComponentType, ReactNode} from 'react';

/**
 * Returns a screen that loads its module on first use. `React.lazy` is not used because Suspense
 * keeps a fallback on screen for at least 300 ms.
 */
export function createLazyScreen<Props extends object>(
  loadScreen: () => Promise<ComponentType<Props>>,
): (props: Props) => ReactNode {
  let cachedScreen: ComponentType<Props> | null = null;

  return function LazyScreen(props: Props): ReactNode {
    const [LoadedScreen, setLoadedScreen] = useState(() => cachedScreen);
    const [loadError, setLoadError] = useState<unknown>(null);

    useEffect(() => {
      if (LoadedScreen === null) {
        loadScreen().then(screen => {
          cachedScreen = screen;
          setLoadedScreen(() => screen);
        }, setLoadError);
      }
    }, [LoadedScreen]);

    if (loadError !== null) {
      throw loadError;
    }
    return LoadedScreen && <LoadedScreen {...props} />;
  };
}
