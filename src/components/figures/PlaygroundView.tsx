import type { ReactElement } from "react";
import type { Playground } from "../../domain/models/figure";
import { BalancePlayground } from "./BalancePlayground";
import { GraphPlayground } from "./GraphPlayground";

/** An interactive figure. Its state resets when `playground` changes. */
export function PlaygroundView({ playground }: { readonly playground: Playground }): ReactElement {
  const key = JSON.stringify(playground);
  return playground.kind === "balance" ? (
    <BalancePlayground key={key} initialState={playground} />
  ) : (
    <GraphPlayground key={key} initialState={playground} />
  );
}
