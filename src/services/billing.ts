import type { Entitlement } from "../domain/models/entitlement";

export interface Plan {
  readonly productId: string;
  readonly period: Entitlement["period"];
  /** The price as the store words it, such as "$4.99". */
  readonly price: string;
  /** The same price in the currency's smallest unit, for comparing plans. */
  readonly priceInMinorUnits: number;
}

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
