import { createContext, use, useEffect, type ReactElement, type ReactNode } from "react";
import type { AppServices } from "../services/services";

const ServicesContext = createContext<AppServices | undefined>(undefined);

interface Props {
  readonly services: AppServices;
  readonly children: ReactNode;
}

/** Hands the services down, and keeps them running while it is mounted. */
export function ServicesProvider({ services, children }: Props): ReactElement {
  useEffect(() => services.start(), [services]);
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices needs a ServicesProvider above it.");
  return services;
}
