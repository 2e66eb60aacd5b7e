import { startTransition, useEffect, useState, type ComponentType, type ReactElement } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { Loading } from "../../components/ui/Loading";

type Screens = typeof import("./deferred-screens");

export type DeferredName = keyof Screens;

interface Props {
  readonly route: { readonly name: DeferredName };
}

let loaded: Screens | undefined;

async function loadDeferredScreens(): Promise<Screens> {
  loaded ??= await import("./deferred-screens");
  return loaded;
}

/**
 * Loads the deferred screens, so that each opens without a network, and returns whether they are
 * loaded. If loading fails, opening a screen retries it and reports the error.
 */
export function useScreenPreload(): boolean {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const handleLoad = (): void => startTransition(() => setIsLoaded(true));
    // On phones, import() evaluates the modules in the current task, which would delay the paint.
    const timeout = setTimeout(() => loadDeferredScreens().then(handleLoad, () => undefined));
    return () => clearTimeout(timeout);
  }, []);

  return isLoaded;
}

/**
 * Shows the route's screen once its code has arrived. React.lazy would suspend, and so flash a
 * spinner, on each screen's first visit even when the code is already here.
 */
export function Deferred(props: Props): ReactElement {
  const [screens, setScreens] = useState(loaded);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    if (!screens) loadDeferredScreens().then(setScreens, showBoundary);
  }, [screens, showBoundary]);

  if (!screens) return <Loading />;
  const RouteScreen = screens[props.route.name] as ComponentType<Props>;
  return <RouteScreen {...props} />;
}
