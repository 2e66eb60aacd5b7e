import type { Role } from "react-native";

/** iOS and Android activate every focused control on Space, whatever its role. */
export function getSpaceKeyProps(_role: Role | undefined): object {
  return {};
}
