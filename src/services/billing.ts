import type { Entitlement, Plan } from "../domain/models/entitlement";

/**
 * A store's billing. A call rejects when the store fails. It grants nothing on the device: by the
 * time that a call reports an entitlement, the server has written it, and the app reads it there.
 */
export interface Billing {
  getPlans(): Promise<readonly Plan[]>;
  purchase(productId: string): Promise<Entitlement | "cancelled">;
  /** Claims an earlier purchase for this learner, if the store knows of one. */
  restore(): Promise<Entitlement | null>;
  currentEntitlement(): Promise<Entitlement | null>;
}
