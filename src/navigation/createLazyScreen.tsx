import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import type { RouteDefinition } from './RouteTable';

type LoadScreen = RouteDefinition<object>['load'];

/**
 * Evaluates a screen's module when the screen first opens. `React.lazy` would keep the screen blank
 * for 300 ms, which is the minimum time for which React shows a Suspense fallback.
 */
export function createLazyScreen(load: LoadScreen): ComponentType {
  let cachedModule: Awaited<ReturnType<LoadScreen>> | undefined;

  return function LazyScreen(props): ReactNode {
    const [screenModule, setScreenModule] = useState(cachedModule);
    const [loadError, setLoadError] = useState<Error>();
    useEffect(() => {
      load().then((loadedModule) => {
        cachedModule ??= loadedModule;
        setScreenModule(cachedModule);
      }, setLoadError);
    }, []);

    if (loadError) throw loadError;
    return screenModule && <screenModule.default {...props} />;
  };
}
