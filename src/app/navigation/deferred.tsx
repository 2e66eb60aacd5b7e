import { useEffect, useState, type ComponentType, type ReactElement } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { Loading } from "../../components/ui/Loading";

type Screens = typeof import("./deferred-screens");

export type DeferredName = keyof Screens;

interface Props {
  readonly route: { readonly name: DeferredName };
}

let loaded: Screens | undefined;

export async function loadDeferredScreens(): Promise<Screens> {
  loaded ??= await import("./deferred-screens");
  return loaded;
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
